import { useSelector } from 'react-redux';

import { SignInPrompt } from '../screens/SignIn/SignInPrompt';
import { selectHasSessionExpired, selectIsMember } from '../store/sessionSlice';

/** Shows the sign-in prompt in place of a member screen, which then appears with its route parameters intact. */
export function MemberGuard({ access, children }) {
  const isMember = useSelector(selectIsMember);
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  return isMember || (access === 'member' && hasSessionExpired) ? children : <SignInPrompt />;
}
