import { object, string } from 'yup';

/** The Formik options of a form that contains an OtpField. */
export const OTP_FORM = {
  initialValues: { otpCode: '' },
  validationSchema: object({ otpCode: string().trim().required('session.otp.required') }),
};

/** Returns the error of the `otpCode` field if a request's `error` refuses the code, and otherwise undefined. */
export function getOtpFieldError(error) {
  if (!error?.code?.startsWith('otp')) return undefined;
  return { key: 'session.otp.refusal', values: { reason: error.reason } };
}
