import fc from 'fast-check';
import { reorderCards, sortCards } from '../../src/Utils/cardOrder';

const CARDS = [
  { id: 'a', isFavorite: false, sortIndex: 0 },
  { id: 'c', isFavorite: false, sortIndex: 2 },
  { id: 'favorite', isFavorite: true, sortIndex: 3 },
  { id: 'b', isFavorite: false, sortIndex: 1 },
];

const getIds = cards => cards.map(({ id }) => id);

const dragArbitrary = fc
  .tuple(
    fc.uniqueArray(
      fc.record({
        sortIndex: fc.nat(50),
        isFavorite: fc.boolean(),
        isVisible: fc.boolean(),
      }),
      { selector: card => card.sortIndex },
    ),
    fc.boolean(),
  )
  .chain(([records, isFavorite]) => {
    const cards = records.map((card, index) => ({
      ...card,
      id: `card-${index}`,
    }));
    const ids = getIds(
      cards.filter(card => card.isVisible && card.isFavorite === isFavorite),
    );
    return fc.record({
      cards: fc.constant(cards),
      groupIds: fc.shuffledSubarray(ids, { minLength: ids.length }),
    });
  });

function checkEveryDrag(checkResult) {
  fc.assert(
    fc.property(dragArbitrary, ({ cards, groupIds }) => {
      checkResult({ cards, groupIds, ids: reorderCards(cards, groupIds) });
    }),
    { seed: 1 },
  );
}

test('sortCards puts favourites first, then follows sortIndex', () => {
  expect(getIds(sortCards(Object.freeze(CARDS)))).toEqual([
    'favorite',
    'a',
    'b',
    'c',
  ]);
});

describe('reorderCards', () => {
  test('applies the dragged order to the group', () => {
    checkEveryDrag(({ groupIds, ids }) => {
      expect(ids.filter(id => groupIds.includes(id))).toEqual(groupIds);
    });
  });

  test('keeps hidden cards and the other group at their index', () => {
    checkEveryDrag(({ cards, groupIds, ids }) => {
      const maskGroupId = id => (groupIds.includes(id) ? null : id);
      expect(ids.map(maskGroupId)).toEqual(
        getIds(sortCards(cards)).map(maskGroupId),
      );
    });
  });

  test('keeps favourites first', () => {
    checkEveryDrag(({ cards, ids }) => {
      const favoriteIds = getIds(cards.filter(card => card.isFavorite));
      expect(new Set(ids.slice(0, favoriteIds.length))).toEqual(
        new Set(favoriteIds),
      );
    });
  });

  test('ignores the id of a deleted card', () => {
    expect(reorderCards(CARDS, ['c', 'deleted', 'a', 'b'])).toEqual([
      'favorite',
      'c',
      'a',
      'b',
    ]);
  });

  test('keeps a card first that became a favourite during the drag', () => {
    expect(reorderCards(CARDS, ['c', 'b', 'favorite', 'a'])).toEqual([
      'favorite',
      'c',
      'b',
      'a',
    ]);
  });
});
