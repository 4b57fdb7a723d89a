export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the truthy `parts` into one line of visible text. */
export function joinCaptionParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the truthy `parts` into one accessibility label. */
export function joinLabelParts(parts) {
  return parts.filter(Boolean).join(', ');
}
