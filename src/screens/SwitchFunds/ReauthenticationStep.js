import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';

import { StepScreen } from './StepScreen';
import { styles } from './styles';
import { useSwitchSubmission } from './useSwitchSubmission';
import { AppText, Banner, Card, TextButton } from '../../components';
import { getMethodIcon } from '../../components/Biometrics/methodIcon';
import { OtpField } from '../../components/OtpField/OtpField';
import { OTP_FORM } from '../../components/OtpField/otpForm';
import { SwitchSummary } from '../../components/SwitchSummary/SwitchSummary';
import { useBiometricCapability } from '../../hooks/useBiometricCapability';
import { useLocale } from '../../hooks/useLocale';
import { isOutcomeUnknown } from '../../services/apiClient';

function SubmissionError({ error }) {
  const { t, describeError } = useLocale();
  return (
    <Banner
      tone="error"
      message={isOutcomeUnknown(error) ? t('switches.reauthentication.outcomeUnknown') : describeError(error)}
    />
  );
}

export function ReauthenticationStep({ account, instruction, onSubmitted }) {
  const { t } = useLocale();
  const fundSwitch = { ...instruction, accountType: account.type };
  const { run, isPending, error, isBiometricEnabled } = useSwitchSubmission(instruction, (result) =>
    onSubmitted({ ...fundSwitch, ...result }),
  );
  const codeForm = useFormik({ ...OTP_FORM, onSubmit: run });
  const biometricIcon = getMethodIcon(useBiometricCapability().method);
  const [prefersCode, setPrefersCode] = useState(false);
  const usesCode = prefersCode || !isBiometricEnabled;
  const button = usesCode ? { onPress: codeForm.submitForm } : { icon: biometricIcon, onPress: () => run() };

  return (
    <StepScreen
      stepName="reauthentication"
      button={{ ...button, label: t('switches.reauthentication.submit'), isPending }}
    >
      {error && <SubmissionError error={error} />}
      <Card style={styles.reauthenticationCard}>
        <AppText>{t(`switches.reauthentication.${usesCode ? 'codeMessage' : 'biometricMessage'}`)}</AppText>
        {usesCode && (
          <FormikProvider value={codeForm}>
            <OtpField purpose="switch" />
          </FormikProvider>
        )}
        {isBiometricEnabled && (
          <TextButton
            icon={usesCode ? biometricIcon : 'message-text-outline'}
            label={t(`switches.reauthentication.${usesCode ? 'useBiometrics' : 'useCode'}`)}
            onPress={() => setPrefersCode(!usesCode)}
          />
        )}
      </Card>
      <SwitchSummary fundSwitch={fundSwitch} />
    </StepScreen>
  );
}
