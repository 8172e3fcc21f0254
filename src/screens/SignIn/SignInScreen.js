import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { SignInPrompt } from './SignInPrompt';
import { selectIsMember } from '../../store/sessionSlice';

/** After sign-in it goes to Home or, with the parameter `isReturning`, back to the screen that opened it. */
export function SignInScreen({ navigation, route }) {
  const isMember = useSelector(selectIsMember);
  const isFocused = useIsFocused();
  const isReturning = route.params?.isReturning;

  useEffect(() => {
    // A link or a notification can open a member screen above this one, and the member then signs in there.
    if (!isMember || !isFocused) return;
    if (isReturning) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Home' });
  }, [isMember, isFocused, isReturning, navigation]);

  return <SignInPrompt />;
}
