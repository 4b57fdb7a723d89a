import { MAX_API_KEY_LENGTH } from '../Constants/limits';
import { cleanPastedText } from './pastedText';

const BEARER_PREFIX = /^(authorization:\s*)?bearer(\s+|$)/i;
// Android writes header values to the socket without validating them.
const PRINTABLE_ASCII = /^[\x21-\x7E]+$/;

/** Returns {apiKey}, or {error}: 'empty', 'too_long' or 'characters'. */
export function parseApiKey(text) {
  const apiKey = cleanPastedText(text).replace(BEARER_PREFIX, '');
  if (apiKey === '') {
    return { error: 'empty' };
  }
  if (apiKey.length > MAX_API_KEY_LENGTH) {
    return { error: 'too_long' };
  }
  return PRINTABLE_ASCII.test(apiKey) ? { apiKey } : { error: 'characters' };
}
