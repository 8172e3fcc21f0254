const GATEWAY_TIMEOUT_MS = 8000;

/** Returns a sender whose `send({ to, text })` posts to the provider's SMS gateway. */
export function createSmsSender({ smsGatewayUrl, smsGatewayToken }) {
  return {
    async send({ to, text }) {
      const response = await fetch(smsGatewayUrl, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(smsGatewayToken && { Authorization: `Bearer ${smsGatewayToken}` }),
        },
        body: JSON.stringify({ to, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
    },
  };
}
