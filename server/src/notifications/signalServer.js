import { WebSocket, WebSocketServer } from 'ws';

import { createConnectionLimiter } from './connectionLimiter.js';
import { findDevice } from './queries.js';
import { hashToken } from '../auth/tokens.js';

/** Limits of one API instance. */
export const SIGNAL_LIMITS = {
  maxConnections: 20_000,
  maxConnectionsPerAddress: 2000,
  maxConnectionsPerDevice: 4,
  maxFrameBytes: 256,
  authenticationTimeoutMs: 10_000,
  heartbeatIntervalMs: 30_000,
};

const SIGNAL_FRAME = JSON.stringify({ type: 'messages' });
const CLOSE_CODES = { policyViolation: 1008, tryAgainLater: 1013, deviceNotRegistered: 4403 };

function parseTokenHash(frame) {
  try {
    return hashToken(JSON.parse(frame).deviceToken);
  } catch {
    return null;
  }
}

/** Terminates `socket` when a ping is still unanswered after `intervalMs`. */
function startHeartbeat(socket, intervalMs) {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) socket.terminate();
    else socket.ping();
    isAwaitingPong = true;
  }, intervalMs);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

/** Creates the WebSocket endpoint that tells devices to read their messages. It never carries their content. */
export function createSignalServer({ config, pool, clock, logger }, limits = SIGNAL_LIMITS) {
  const socketsByDeviceId = new Map();
  const admitConnection = createConnectionLimiter(config, limits);
  const server = new WebSocketServer({
    noServer: true,
    path: '/devices/signals',
    maxPayload: limits.maxFrameBytes,
    verifyClient({ req }, callback) {
      const refusalStatus = admitConnection(req);
      callback(!refusalStatus, refusalStatus);
    },
  });

  function subscribeSocket(socket, deviceId) {
    const sockets = socketsByDeviceId.get(deviceId) ?? new Set();
    socketsByDeviceId.set(deviceId, sockets.add(socket));
    socket.once('close', () => {
      if (sockets.delete(socket) && sockets.size === 0) socketsByDeviceId.delete(deviceId);
    });
    // A phone that changes network leaves stale connections, so the oldest gives way.
    if (sockets.size > limits.maxConnectionsPerDevice) {
      const [oldestSocket] = sockets;
      sockets.delete(oldestSocket);
      oldestSocket.terminate();
    }
    // Covers the messages that were dispatched before this subscription.
    socket.send(SIGNAL_FRAME);
  }

  async function authenticateSocket(socket, frame) {
    const tokenHash = parseTokenHash(frame);
    if (!tokenHash) return socket.close(CLOSE_CODES.policyViolation);
    const device = await findDevice(pool, { tokenHash, now: clock.now() });
    if (!device) return socket.close(CLOSE_CODES.deviceNotRegistered);
    if (socket.readyState === WebSocket.OPEN) subscribeSocket(socket, device.id);
  }

  function handleConnection(socket) {
    const authenticationTimer = setTimeout(() => socket.terminate(), limits.authenticationTimeoutMs);
    socket.once('close', () => clearTimeout(authenticationTimer));
    socket.on('error', (error) => logger.debug({ err: error }, 'WebSocket protocol error'));
    socket.once('message', (frame) => {
      clearTimeout(authenticationTimer);
      socket.once('message', () => socket.close(CLOSE_CODES.policyViolation));
      authenticateSocket(socket, frame).catch((error) => {
        logger.warn({ err: error }, 'WebSocket device lookup failed');
        socket.close(CLOSE_CODES.tryAgainLater);
      });
    });
    startHeartbeat(socket, limits.heartbeatIntervalMs);
  }

  function signalDevices(deviceIds) {
    for (const deviceId of deviceIds) {
      socketsByDeviceId.get(deviceId)?.forEach((socket) => socket.send(SIGNAL_FRAME));
    }
  }

  return {
    signalDevices,
    signalAllDevices: () => signalDevices(socketsByDeviceId.keys()),
    handleUpgrade: (request, socket, head) => server.handleUpgrade(request, socket, head, handleConnection),
    close() {
      server.close();
      server.clients.forEach((socket) => socket.terminate());
    },
  };
}
