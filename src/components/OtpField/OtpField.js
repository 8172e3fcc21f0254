import { useField } from 'formik';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { styles } from './styles';
import { useLocale } from '../../hooks/useLocale';
import { sendOtp } from '../../services/otpService';
import { Banner } from '../Banner/Banner';
import { TextField } from '../Form/TextField';
import { TextButton } from '../TextButton/TextButton';

// The API's limit. It accepts spaces, hyphens and full-width digits, and names any other fault.
const MAX_CODE_LENGTH = 32;

/** The field of an OTP_FORM. It sends the code by SMS on mounting. `purpose` is that of `POST /auth/otp`. */
export function OtpField({ purpose }) {
  const { t, describeError } = useLocale();
  const [, , { setValue, setTouched }] = useField('otpCode');
  const [sendCode, { data: delivery, error }] = sendOtp.useMutation();
  const [isResent, setIsResent] = useState(false);
  const isSending = !delivery && !error;

  useEffect(() => {
    sendCode(purpose);
  }, [sendCode, purpose]);

  function resendCode() {
    setTouched(false, false);
    setValue('');
    setIsResent(true);
    sendCode(purpose);
  }

  const sentKey = isResent ? 'session.otp.resent' : 'session.otp.sent';
  return (
    <View>
      {error ? (
        <Banner tone="error" message={describeError(error)} style={styles.status} />
      ) : (
        <Banner
          icon="message-text-outline"
          message={isSending ? t('session.otp.sending') : t(sentKey, { mobile: delivery.maskedMobile })}
          style={styles.status}
        />
      )}
      <TextField
        name="otpCode"
        label={t('session.otp.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={MAX_CODE_LENGTH}
      />
      <TextButton
        icon="refresh"
        label={t('session.otp.resend')}
        disabled={isSending}
        onPress={resendCode}
        style={styles.resendButton}
      />
    </View>
  );
}
