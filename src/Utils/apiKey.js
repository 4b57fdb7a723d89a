import { MAX_API_KEY_LENGTH } from '../Constants/limits';
import { cleanPastedText } from './pastedText';

const BEARER_PREFIX = /^(authorization:\s*)?bearer(\s+|$)/i;
// A line of a shell script or an .env file: `export OPENAI_API_KEY=...`.
const ASSIGNMENT_PREFIX = /^(export\s+)?[A-Z][A-Z\d_]*_(KEY|TOKEN)\s*=/;
// Android writes header values to the socket without validating them.
const PRINTABLE_ASCII = /^[\x21-\x7E]+$/;

/** Returns {apiKey}, or {error}: 'empty', 'too_long' or 'characters'. */
export function parseApiKey(text) {
  const apiKey = cleanPastedText(
    cleanPastedText(text).replace(ASSIGNMENT_PREFIX, ''),
  ).replace(BEARER_PREFIX, '');
  if (apiKey === '') {
    return { error: 'empty' };
  }
  if (apiKey.length > MAX_API_KEY_LENGTH) {
    return { error: 'too_long' };
  }
  return PRINTABLE_ASCII.test(apiKey) ? { apiKey } : { error: 'characters' };
}
