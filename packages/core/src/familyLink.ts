export const FAMILY_PAGE = '/t';
export const TOKEN_PARAMETER = 'k';
/** A location less accurate than this came from towers, and does not tell one lane from the next. */
const ROUGH_METRES = 100;

export function isRough({ accuracy }: { accuracy: number | null }): boolean {
  return accuracy === null || accuracy > ROUGH_METRES;
}

/** All before the `?` is the same for every booking, so that it can be registered with an SMS provider. */
export function familyLinkOf(serverAddress: string, token: string): string {
  return `${serverAddress}${FAMILY_PAGE}?${TOKEN_PARAMETER}=${token}`;
}

const THIS_COMPUTER = /^((.*\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;
const PRIVATE_IPV4 =
  /^(10|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+){2,3}$/;
const PRIVATE_IPV6 = /^\[f[cde][\da-f]{2}:/;
const PRIVATE_NAME = /^[\w-]+$|\.(local|lan|internal|home\.arpa)$/;

export type Reach = 'this_computer' | 'this_network' | 'plain_http' | 'everywhere';

/** Who can open an address, as far as the address itself tells. Browsers give no location over plain HTTP. */
export function reachOf(address: string): Reach {
  const { hostname, protocol } = new URL(address);
  if (THIS_COMPUTER.test(hostname)) return 'this_computer';
  if ([PRIVATE_IPV4, PRIVATE_IPV6, PRIVATE_NAME].some((pattern) => pattern.test(hostname)))
    return 'this_network';
  return protocol === 'https:' ? 'everywhere' : 'plain_http';
}
