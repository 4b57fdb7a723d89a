import { URL } from 'react-native-url-polyfill';
import { MAX_HOST_LENGTH, MAX_URL_LENGTH } from '../Constants/limits';
import { cleanPastedText } from './pastedText';

const MAX_LABEL_LENGTH = 63;
const FULL_WIDTH_OFFSET = 0xfee0;

const HTTP_SCHEME = /^(https?):\/*/i;
// "name://", or a scheme without slashes; "name:8080" is a host and a port.
const OTHER_SCHEME = /^([a-z][a-z\d+.-]*:\/\/|(data|file|javascript|mailto):)/i;
// The end of the sentence that the URL was copied from.
const TRAILING_PUNCTUATION = /([\w/])[.,;]$/;
const UNBRACKETED_IPV6 = /^[\da-f]*:[\da-f]*:[\da-f:.]*$/i;
const HOSTNAME = /^(\[[\da-f:]+\]|[\w-]+(\.[\w-]+)*\.?)$/;

function convertToHalfWidth(text) {
  return text
    .replace(/[\uFF01-\uFF5E]/g, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[\u3002\uFF61]/g, '.');
}

function splitUrl(text) {
  const scheme = text.match(HTTP_SCHEME)?.[1];
  const [, authority, path] = text
    .replace(scheme ? HTTP_SCHEME : /^\/\//, '')
    .match(/^([^/\\?#]*)(.*)$/);
  return { scheme, authority, path };
}

function getAuthorityError({ scheme, authority }) {
  if (authority.includes('@')) {
    return 'credentials';
  }
  // "https//host" or "https://https://host".
  if (/^https?:?$/i.test(authority)) {
    return 'scheme';
  }
  // The polyfill has no punycode encoder.
  if (/[\u0080-\uFFFF]/.test(authority)) {
    return 'non_ascii_host';
  }
  // Text without a dot is more likely a name or an API key than a host.
  const isSingleLabel = !scheme && !/[.:]|^localhost$/i.test(authority);
  return authority === '' || isSingleLabel ? 'host' : null;
}

function getUrlError({ href, hostname }) {
  if (!HOSTNAME.test(hostname)) {
    return 'host';
  }
  if (
    hostname.length > MAX_HOST_LENGTH ||
    hostname.split('.').some(label => label.length > MAX_LABEL_LENGTH)
  ) {
    return 'host_too_long';
  }
  // Percent-encoding and the default scheme lengthen the typed text.
  return href.length > MAX_URL_LENGTH ? 'too_long' : null;
}

function buildUrl({ scheme = 'https', authority, path }) {
  const host = UNBRACKETED_IPV6.test(authority) ? `[${authority}]` : authority;
  let url;
  try {
    url = new URL(`${scheme}://${host}${path}`);
  } catch {
    return { error: 'host' };
  }
  const error = getUrlError(url);
  return error ? { error } : { url };
}

/**
 * Parses a typed or pasted URL; the scheme defaults to https. Returns {url}, or
 * {error}: 'empty', 'too_long', 'whitespace', 'scheme', 'credentials', 'host',
 * 'host_too_long' or 'non_ascii_host'.
 */
export function parseHttpUrl(text) {
  const cleanText = convertToHalfWidth(cleanPastedText(text)).replace(
    TRAILING_PUNCTUATION,
    '$1',
  );
  if (cleanText === '') {
    return { error: 'empty' };
  }
  if (cleanText.length > MAX_URL_LENGTH) {
    return { error: 'too_long' };
  }
  if (/\s/.test(cleanText)) {
    return { error: 'whitespace' };
  }
  if (!HTTP_SCHEME.test(cleanText) && OTHER_SCHEME.test(cleanText)) {
    return { error: 'scheme' };
  }
  const parts = splitUrl(cleanText);
  const error = getAuthorityError(parts);
  return error ? { error } : buildUrl(parts);
}

/** Returns the hostname of a parsed URL, without IPv6 brackets. */
export function getHostname(url) {
  return url.hostname.replace(/^\[|\]$/g, '');
}
