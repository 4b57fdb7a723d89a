import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import Sortable from 'react-native-sortables';
import { buildService } from '../../dev/scenarios/builders';
import { advanceTime, renderApp } from '../support/renderApp';
import { getCard } from '../support/userActions';

const CARD_NAMES = ['Alpha', 'Bravo', 'Starred'];

function renderCards() {
  return renderApp({
    services: CARD_NAMES.map(name =>
      buildService({ name, isFavorite: name === 'Starred' }),
    ),
    settings: { refreshOnOpen: false },
  });
}

function getDisplayedNames() {
  return screen
    .getAllByRole('button')
    .map(button => button.props.accessibilityLabel.split(',')[0])
    .filter(name => CARD_NAMES.includes(name));
}

function getNonFavoriteGrid() {
  return screen.UNSAFE_getAllByType(Sortable.Grid.type)[1];
}

async function dragSecondCardToTop() {
  const grid = getNonFavoriteGrid();
  const data = [...grid.props.data].reverse();
  fireEvent(grid, 'dragEnd', { data, fromIndex: 1, toIndex: 0 });
  await advanceTime(1000);
}

function getActionLabels(cardName) {
  return getCard(cardName).props.accessibilityActions.map(({ label }) => label);
}

test('check 12: a dragged order survives a restart, with favourites first', async () => {
  const { restartApp } = await renderCards();

  await dragSecondCardToTop();
  await restartApp();

  expect(getDisplayedNames()).toEqual(['Starred', 'Bravo', 'Alpha']);
});

test('a drop that cannot be stored reports the failure', async () => {
  const { storage } = await renderCards();
  storage.failOn('setMany');

  await dragSecondCardToTop();

  expect(screen.getByText("The new order wasn't saved")).toBeOnTheScreen();
});

test('pull to refresh is disabled during a drag', async () => {
  await renderCards();

  fireEvent(getNonFavoriteGrid(), 'dragStart');

  expect(screen.UNSAFE_getByType(RefreshControl).props.enabled).toBe(false);
});

test('the "Move down" action swaps a card with the next one', async () => {
  await renderCards();

  fireEvent(getCard('Alpha'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await advanceTime(1000);

  expect(getDisplayedNames()).toEqual(['Starred', 'Bravo', 'Alpha']);
});

test('move actions stay within the group', async () => {
  await renderCards();

  expect(CARD_NAMES.map(getActionLabels)).toEqual([
    ['Move down'],
    ['Move up'],
    [],
  ]);
});
