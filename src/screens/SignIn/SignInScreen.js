import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { SignInPrompt } from './SignInPrompt';
import { selectIsMember } from '../../store/sessionSlice';

/** After sign-in it goes to Home or, with the parameter `isReturning`, back to the screen that opened it. */
export function SignInScreen({ navigation, route }) {
  const isMember = useSelector(selectIsMember);
  const isReturning = route.params?.isReturning;

  useEffect(() => {
    if (!isMember) return;
    if (isReturning) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Home' });
  }, [isMember, isReturning, navigation]);

  return <SignInPrompt />;
}
