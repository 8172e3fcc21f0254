import { AuthRequest } from 'expo-auth-session';

export function createAuthSession(redirectUri) {
  return {
    /**
     * Runs the authorization-code flow with PKCE in the system browser.
     * Resolves to `{ code, codeVerifier, redirectUri }`, or to null if the user closes the browser.
     */
    async authorize({ authorizationEndpoint, clientId, language }) {
      const request = new AuthRequest({ clientId, redirectUri, extraParams: { ui_locales: language } });
      const result = await request.promptAsync({ authorizationEndpoint }, { preferEphemeralSession: true });
      if (result.type === 'error') throw result.error;
      if (result.type !== 'success') return null;
      return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
    },
  };
}
