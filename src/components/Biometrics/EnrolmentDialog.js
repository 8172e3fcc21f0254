import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { enableBiometrics } from '../../store/biometricThunks';
import { Banner } from '../Banner/Banner';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { OtpField } from '../OtpField/OtpField';
import { getOtpFieldError, OTP_FORM } from '../OtpField/otpForm';
import { showToast } from '../Toast/showToast';

/** Asks for consent to biometric unlock, then for a one-time code if the server requires one, and enrols. */
export function EnrolmentDialog({ method, cancelLabel, onCancel, onEnabled }) {
  const { t, describeError } = useLocale();
  const dispatch = useDispatch();
  const [isOtpRequired, setIsOtpRequired] = useState(false);
  const [error, setError] = useState(null);

  async function submitEnrolment({ otpCode }, { resetForm, setFieldError }) {
    setError(null);
    const promptMessage = t('biometrics.enrolment.prompt');
    const result = await dispatch(enableBiometrics({ otpCode: otpCode || undefined, promptMessage }));
    const otpFieldError = getOtpFieldError(result.error);
    if (result.error?.code === 'otpRequired') {
      resetForm();
      setIsOtpRequired(true);
    } else if (otpFieldError) {
      setFieldError('otpCode', otpFieldError);
    } else if (result.error) {
      setError(result.error);
    } else if (result.isCancelled) {
      // The server has consumed the code, so another attempt starts from the first step.
      resetForm();
      setIsOtpRequired(false);
    } else {
      showToast(t('biometrics.enabled'));
      onEnabled?.();
    }
  }

  const form = useFormik({
    initialValues: OTP_FORM.initialValues,
    validationSchema: isOtpRequired ? OTP_FORM.validationSchema : undefined,
    onSubmit: submitEnrolment,
  });

  function cancelEnrolment() {
    // An enrolment in progress would otherwise complete after the member declined it.
    if (!form.isSubmitting) onCancel();
  }

  return (
    <ConfirmDialog
      title={t(`biometrics.methods.${method}.offer`)}
      message={t(isOtpRequired ? 'biometrics.enrolment.otpMessage' : 'biometrics.enrolment.message')}
      confirmButton={{
        label: t('biometrics.enrolment.confirm'),
        isPending: form.isSubmitting,
        onPress: form.submitForm,
      }}
      cancelLabel={cancelLabel}
      onCancel={cancelEnrolment}
    >
      {isOtpRequired ? (
        <FormikProvider value={form}>
          <OtpField purpose="biometricEnrolment" />
        </FormikProvider>
      ) : (
        <Banner icon="shield-check-outline" message={t('biometrics.enrolment.warning')} />
      )}
      {error && <Banner tone="error" message={describeError(error)} />}
    </ConfirmDialog>
  );
}
