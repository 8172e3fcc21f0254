import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from './usePlatform';

/**
 * Returns the phone's `{ availability, method }`. `availability` is `available`, `notEnrolled`, `unsupported` or,
 * until it is known, undefined. `method` is `faceId`, `touchId` or `generic`.
 */
export function useBiometricCapability() {
  const { biometrics } = usePlatform();
  const [capability, setCapability] = useState({ method: 'generic' });

  useEffect(() => {
    const loadCapability = () => biometrics.getCapability().then(setCapability);
    loadCapability();
    // The user enrols a fingerprint or a face in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') loadCapability();
    });
    return () => subscription.remove();
  }, [biometrics]);

  return capability;
}
