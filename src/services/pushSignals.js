const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelay(failureCount) {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

/**
 * Keeps the WebSocket of /devices/signals connected. `beforeConnect` runs before each attempt and `onSignal` on
 * each signal. Both resolve to `{ error }`, and an error causes a new attempt. Returns a function that disconnects.
 */
export function connectToSignals({ platform, credentials }, { beforeConnect, onSignal }) {
  let failureCount = 0;
  let isStopped = false;
  let reconnectTimer;
  let currentSocket;

  function scheduleReconnect() {
    if (!isStopped) reconnectTimer = setTimeout(attemptConnection, getReconnectDelay(failureCount++));
  }

  function openSocket(deviceToken) {
    const socket = new WebSocket(`${platform.apiUrl.replace(/^http/, 'ws')}/devices/signals`);
    socket.onopen = () => socket.send(JSON.stringify({ deviceToken }));
    socket.onclose = scheduleReconnect;
    socket.onmessage = async () => {
      const { error } = await onSignal();
      if (error) socket.close();
      else failureCount = 0;
    };
    return socket;
  }

  async function attemptConnection() {
    const { error } = await beforeConnect();
    if (error) return scheduleReconnect();
    const deviceToken = await credentials.getDeviceToken();
    if (!isStopped) currentSocket = openSocket(deviceToken);
  }

  attemptConnection();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    currentSocket?.close();
  };
}
