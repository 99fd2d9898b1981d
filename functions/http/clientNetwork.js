import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_GROUP_COUNT = 4;

/**
 * Returns the IPv4 address or the IPv6 /64 network of `request`, since one IPv6 subscriber can use
 * every address in it. Requests without an address, as in the Functions emulator, share one key.
 */
export function getClientNetwork({ ip = '' }) {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.toNormalizedString().split(':', IPV6_NETWORK_GROUP_COUNT).join(':');
}
