import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner, EmptyState, Screen } from '../../components';
import { BiometricUnlockButton } from '../../components/Biometrics/BiometricUnlockButton';
import { SignInButton } from '../../components/SignInButton/SignInButton';
import { selectIsBiometricEnabled } from '../../store/biometricsSlice';
import { selectHasSessionExpired } from '../../store/sessionSlice';

export function SignInPrompt() {
  const { t } = useTranslation();
  const isBiometricEnabled = useSelector(selectIsBiometricEnabled);
  const promptKey = useSelector(selectHasSessionExpired) ? 'session.expiredPrompt' : 'session.guestPrompt';
  return (
    <Screen title={t('session.signInTitle')}>
      <EmptyState
        icon="shield-lock-outline"
        title={t(`${promptKey}.title`)}
        message={t(`${promptKey}.message`)}
      >
        <BiometricUnlockButton />
        <SignInButton variant={isBiometricEnabled ? 'secondary' : 'primary'} />
      </EmptyState>
      <Banner icon="shield-check-outline" message={t('session.securityNotice')} />
    </Screen>
  );
}
