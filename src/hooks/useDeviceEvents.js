import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import { usePlatform } from './usePlatform';
import { connectivityChanged, selectIsOnline } from '../store/networkSlice';
import { expireIdleSession } from '../store/sessionExpiry';
import { confirmSignOut } from '../store/sessionThunks';

function subscribeToDeviceEvents(
  { dispatch, getState },
  network,
  { onOnline, onOffline, onFocus, onFocusLost },
) {
  function handleConnectivity(isOnline) {
    if (isOnline) dispatch(confirmSignOut());
    if (isOnline === selectIsOnline(getState())) return;
    dispatch(connectivityChanged(isOnline));
    dispatch(isOnline ? onOnline() : onOffline());
  }

  function handleAppState(appState) {
    if (appState === 'background') dispatch(onFocusLost());
    if (appState !== 'active') return;
    dispatch(expireIdleSession());
    dispatch(onFocus());
    network.checkIsOnline().then(handleConnectivity);
  }

  network.checkIsOnline().then(handleConnectivity);
  const removeNetworkListener = network.addListener(handleConnectivity);
  const appStateSubscription = AppState.addEventListener('change', handleAppState);
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}

/** Reports connectivity and foreground changes to the store, which refetches the data on screen. */
export function useDeviceEvents() {
  const store = useStore();
  const { network } = usePlatform();
  useEffect(
    () =>
      setupListeners(store.dispatch, (_dispatch, actions) =>
        subscribeToDeviceEvents(store, network, actions),
      ),
    [store, network],
  );
}
