function compareFavoritesFirst(first, second) {
  return Number(second.isFavorite) - Number(first.isFavorite);
}

/** Returns a copy of `cards`: favourites first, then by `sortIndex`. */
export function sortCards(cards) {
  return [...cards].sort(
    (first, second) =>
      compareFavoritesFirst(first, second) ||
      first.sortIndex - second.sortIndex,
  );
}

/**
 * Returns all card ids after one group was dragged into `orderedGroupIds`.
 * Cards outside the group keep their index; ids without a card are ignored.
 */
export function reorderCards(cards, orderedGroupIds) {
  const cardsById = new Map(cards.map(card => [card.id, card]));
  const groupIds = new Set(orderedGroupIds.filter(id => cardsById.has(id)));
  const groupQueue = [...groupIds].map(id => cardsById.get(id));
  const reorderedCards = sortCards(cards).map(card =>
    groupIds.has(card.id) ? groupQueue.shift() : card,
  );
  // A card's favourite flag may have changed since the drag started.
  return reorderedCards.sort(compareFavoritesFirst).map(({ id }) => id);
}
