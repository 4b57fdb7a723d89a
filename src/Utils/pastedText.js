// Soft hyphen, zero-width characters, bidirectional marks and byte order mark.
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// A string copied from JSON or source code can end in a comma or a semicolon.
const SURROUNDING_QUOTES = /^["'`<“‘](.*)["'`>”’][,;]?$/;

/** Removes what copying adds: invisible characters, outer whitespace and quotes. */
export function cleanPastedText(text) {
  return (text ?? '')
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(SURROUNDING_QUOTES, '$1')
    .trim();
}
