import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../hooks/useLocale';
import { signIn } from '../../store/sessionThunks';
import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';

/** Opens the hosted sign-in page, and shows a failure with Retry. */
export function SignInButton({ variant }) {
  const { t, describeError } = useLocale();
  const dispatch = useDispatch();
  const { run, isPending, error } = useAsyncAction(() => dispatch(signIn()));
  return (
    <>
      {error && (
        <Banner
          tone="error"
          message={describeError(error)}
          action={{ label: t('common.retry'), onPress: run }}
        />
      )}
      <Button variant={variant} label={t('session.signIn')} isPending={isPending} onPress={run} />
    </>
  );
}
