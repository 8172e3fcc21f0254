import { OAUTH_CLIENT_ID } from '../config/api';

// These calls bypass RTK Query, whose state would otherwise hold the access token.

/** Opens the hosted sign-in page. Resolves to a grant for `createSession`, or to null if the user closes it. */
export async function requestAuthorization({ platform }, language) {
  const authorization = await platform.authSession.authorize({
    authorizationEndpoint: `${platform.apiUrl}/auth/authorize`,
    clientId: OAUTH_CLIENT_ID,
    language,
  });
  return authorization && { grantType: 'authorizationCode', ...authorization };
}

export function checkAvailability({ apiClient }, language) {
  return apiClient.sendRequest({ url: '/health', language });
}

export function createSession({ apiClient }, grant, language) {
  return apiClient.sendRequest({ method: 'POST', url: '/auth/session', data: grant, language });
}

export function refreshSession({ apiClient }, accessToken) {
  return apiClient.sendRequest({ method: 'POST', url: '/auth/refresh', accessToken });
}

/** Ends the session of `accessToken`, if any, and revokes this device's biometric credential. */
export function revokeSession({ apiClient }, accessToken) {
  return apiClient.sendRequest({ method: 'POST', url: '/auth/logout', accessToken });
}
