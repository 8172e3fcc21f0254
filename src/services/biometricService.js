// These calls bypass RTK Query, whose state would otherwise hold the credential.

const CREDENTIAL_URL = '/auth/biometric-credential';

/** `otpCode` can be omitted in the first 2 minutes after a hosted sign-in. */
export function issueCredential({ apiClient }, otpCode, language) {
  return apiClient.sendRequest({ method: 'PUT', url: CREDENTIAL_URL, data: { otpCode }, language });
}

export function revokeCredential({ apiClient }) {
  return apiClient.sendRequest({ method: 'DELETE', url: CREDENTIAL_URL });
}
