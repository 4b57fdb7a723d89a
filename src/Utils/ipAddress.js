import ipaddr from 'ipaddr.js';

const IP_MASK = '•••.•••.•••.•••';
const LOCAL_RANGES = ['loopback', 'private', 'uniqueLocal'];

// A failed match attempt reads a bounded number of characters, so masking is
// linear. `{3,}` and `{7,}` also consume adjoining groups: in "1.10.0.0.7",
// either end could be the address.
const OCTET = '(?:25[0-5]|2[0-4]\\d|[01]?\\d?\\d)(?!\\d)';
const IPV4 = `${OCTET}(?:[.。．]${OCTET}){3,}`;

const GROUP = '[\\da-f]{1,4}(?!\\d)';
const GROUPS = `${GROUP}(?::${GROUP}){0,7}`;
const IPV6_TAIL = `(?:(?:${GROUP}:){0,6}${IPV4}|${GROUPS})`;
const IPV6_FORMS = [
  `${GROUPS}::${IPV6_TAIL}?`,
  `(?:${GROUP}:){6,7}${IPV4}`,
  `${GROUP}(?::${GROUP}){7,}`,
].join('|');
// An address does not start at a letter inside a word: "Node:", "std::add".
const IPV6 = `(?:\\b|(?=\\d))(?:${IPV6_FORMS})|\\B::${IPV6_TAIL}`;
const ZONE_ID = '%[\\w~-]+';

const IP_ADDRESS = new RegExp(
  `(?:${IPV6})(?:${ZONE_ID})?|(?<!\\d)${IPV4}`,
  'gi',
);

/** Replaces every IPv4 and IPv6 literal in `text`; ports and brackets stay. */
export function maskIpAddresses(text) {
  return text.replace(IP_ADDRESS, IP_MASK);
}

/** `hostname` has no port and no IPv6 brackets. */
export function isIpAddress(hostname) {
  return (
    ipaddr.IPv4.isValidFourPartDecimal(hostname) ||
    ipaddr.IPv6.isValid(hostname)
  );
}

/** True for loopback and private addresses, `localhost` and `.local` names. */
export function isLocalHost(hostname) {
  return isIpAddress(hostname)
    ? LOCAL_RANGES.includes(ipaddr.process(hostname).range())
    : /(?:^localhost|\.local)\.?$/i.test(hostname);
}
