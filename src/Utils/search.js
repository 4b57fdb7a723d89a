// NFKC folds full-width letters; separators are dropped so that "one api",
// "one-api" and "OneAPI" are the same query.
const normalizeText = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s._-]/g, '');

export function matchesQuery(text, query) {
  return query === '' || normalizeText(text).includes(normalizeText(query));
}
