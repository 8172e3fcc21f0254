import { useEffect } from 'react';

import { usePlatform } from './usePlatform';

/** Obscures the app in the system's app switcher while `isEnabled`. */
export function useScreenPrivacy(isEnabled) {
  const { screenPrivacy } = usePlatform();
  useEffect(() => {
    if (!isEnabled) return undefined;
    screenPrivacy.enable();
    return () => {
      screenPrivacy.disable();
    };
  }, [isEnabled, screenPrivacy]);
}
