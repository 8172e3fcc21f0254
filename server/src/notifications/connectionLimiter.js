import { getSubscriberAddress } from '../http/subscriberAddress.js';

/** Returns the client's address as Express's `request.ip` does behind `proxyCount` reverse proxies. */
function getClientAddress(request, proxyCount) {
  const forwardedAddresses = request.headers['x-forwarded-for']?.split(',') ?? [];
  const addresses = [...forwardedAddresses, request.socket.remoteAddress];
  return addresses[Math.max(0, addresses.length - 1 - proxyCount)]?.trim();
}

/**
 * Returns a function that counts an upgrade request's connection until its socket closes, or returns the HTTP
 * status with which to refuse it.
 */
export function createConnectionLimiter({ trustProxy }, { maxConnections, maxConnectionsPerAddress }) {
  const countsByAddress = new Map();
  let totalCount = 0;

  function addToCounts(address, increment) {
    totalCount += increment;
    countsByAddress.set(address, (countsByAddress.get(address) ?? 0) + increment);
    if (countsByAddress.get(address) === 0) countsByAddress.delete(address);
  }

  return function admitConnection(request) {
    const address = getSubscriberAddress(getClientAddress(request, trustProxy));
    if (totalCount >= maxConnections) return 503;
    if (countsByAddress.get(address) >= maxConnectionsPerAddress) return 429;
    addToCounts(address, 1);
    request.socket.once('close', () => addToCounts(address, -1));
    return undefined;
  };
}
