import ipaddr from 'ipaddr.js';

const LOCAL_NAME = /^[^.]+$|\.(localhost|local|lan|internal|home\.arpa)$/i;
// Mesh VPNs such as Tailscale use the carrier-grade range.
const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

/** Whether a name or an IP address means something only on this machine or its network. */
export function isLocalHost(host: string): boolean {
  if (!ipaddr.isValid(host)) return LOCAL_NAME.test(host);
  return LOCAL_RANGES.includes(ipaddr.process(host).range());
}

export const isPublicIp = (ip: string): boolean => ipaddr.process(ip).range() === 'unicast';
