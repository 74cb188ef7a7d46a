import ipaddr from 'ipaddr.js';

/** Returns the subject that attempts from `ip` count against. One IPv6 client owns a whole /64. */
export function getIpSubject(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
