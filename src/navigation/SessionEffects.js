import { useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { STACK_ROUTES } from './routes';
import { BiometricOffer } from '../components/Biometrics/BiometricOffer';
import { useIdleTimeout } from '../hooks/useIdleTimeout';
import { usePushMessages } from '../hooks/usePushMessages';
import { useScreenPrivacy } from '../hooks/useScreenPrivacy';
import { accessTokenRejected } from '../services/api';
import { selectIsMember } from '../store/sessionSlice';

function useSignInAfterRejection() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  useEffect(() => {
    function openSignIn() {
      const routeName = navigation.getState().routes.at(-1).name;
      // MemberGuard already replaces these screens with the sign-in prompt.
      const isGuarded = STACK_ROUTES.some(({ name, access }) => name === routeName && access === 'session');
      if (!isGuarded) navigation.navigate('SignIn', { isReturning: true });
    }
    return dispatch(addListener({ actionCreator: accessTokenRejected, effect: openSignIn }));
  }, [dispatch, navigation]);
}

/** Behaviour that applies on every screen. It is a leaf component, so its updates re-render no screen. */
export function SessionEffects() {
  useIdleTimeout();
  useSignInAfterRejection();
  useScreenPrivacy(useSelector(selectIsMember));
  usePushMessages();
  return <BiometricOffer />;
}
