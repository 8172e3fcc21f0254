import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePagedResource, useResource } from './useResource';
import { getPendingSwitches, getSwitch, getSwitches } from '../services/switchService';

/** Returns `resource`, and refetches it when the user comes back to its screen. */
function useRefetchOnReturn(resource) {
  const navigation = useNavigation();
  const { refetch } = resource;
  useEffect(() => navigation.addListener('focus', refetch), [navigation, refetch]);
  return resource;
}

export function useSwitchHistory() {
  return useRefetchOnReturn(usePagedResource(getSwitches));
}

export function usePendingSwitches() {
  return useRefetchOnReturn(useResource(getPendingSwitches));
}

export function useSwitch(switchRef) {
  return useRefetchOnReturn(useResource(getSwitch, switchRef));
}
