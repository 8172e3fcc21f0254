import { isIPv6 } from 'node:net';

/**
 * Returns the part of `ipAddress` that limits apply to: one IPv6 subscriber holds a whole /64 network.
 * The address of a socket that has already closed is undefined.
 */
export function getSubscriberAddress(ipAddress = '') {
  if (!isIPv6(ipAddress) || ipAddress.includes('.')) return ipAddress;
  const [head, tail = []] = ipAddress.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  return groups.slice(0, 4).join(':');
}
