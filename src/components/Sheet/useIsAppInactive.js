import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const checkIsInactive = () => ['inactive', 'background'].includes(AppState.currentState);

export function useIsAppInactive() {
  return useSyncExternalStore(subscribeToAppState, checkIsInactive);
}
