import { BlockList, isIP } from 'node:net';

function getFamily(address) {
  return `ipv${isIP(address)}`;
}

/** An IPv4 subnet also holds the IPv4-mapped IPv6 form of its addresses. */
function createSubnetList(subnets) {
  const list = new BlockList();
  for (const subnet of subnets) {
    const [network, prefixLength] = subnet.split('/');
    list.addSubnet(network, Number(prefixLength), getFamily(network));
  }
  return list;
}

const LOOPBACK_SUBNETS = createSubnetList(['127.0.0.0/8', '::1/128']);
const UNSPECIFIED_SUBNETS = createSubnetList(['0.0.0.0/8', '::/128']);
const LINK_LOCAL_SUBNETS = createSubnetList(['169.254.0.0/16', 'fe80::/10']);

/** Private addresses are allowed, because access systems are on private networks. */
export function isAllowedAddress(address, { allowLoopback }) {
  if (!isIP(address)) return false;
  const isInSubnets = (subnets) => subnets.check(address, getFamily(address));
  if (isInSubnets(LOOPBACK_SUBNETS)) return allowLoopback;
  return !isInSubnets(UNSPECIFIED_SUBNETS) && !isInSubnets(LINK_LOCAL_SUBNETS);
}
