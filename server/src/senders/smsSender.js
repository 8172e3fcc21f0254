// Below the app's 10 s request timeout, so that the app receives the API's explanation.
const GATEWAY_TIMEOUT_MS = 8000;

/** Returns a sender whose `send({ to, text })` posts to the provider's SMS gateway. */
export function createSmsSender({ smsGatewayUrl, smsGatewayToken }, timeoutMs = GATEWAY_TIMEOUT_MS) {
  return {
    async send({ to, text }) {
      const response = await fetch(smsGatewayUrl, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(smsGatewayToken && { Authorization: `Bearer ${smsGatewayToken}` }),
        },
        body: JSON.stringify({ to, text }),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      }).catch((error) => {
        // The message of a fetch error can quote the URL or the token.
        throw new Error(`SMS gateway request failed with ${error.cause?.code ?? error.name}`);
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
    },
  };
}
