import { screen, within } from '@testing-library/react-native';
import { buildService } from '../../dev/scenarios/builders';
import { renderApp } from './renderApp';
import { openCard } from './userActions';

/** Local time. The clock starts here in renderCardDetail. */
const NOW = new Date(2027, 1, 10, 9, 41);

export const getTimeHoursAgo = hourCount =>
  new Date(NOW - hourCount * 60 * 60 * 1000).toISOString();

/** Launches with one card, built from serviceOptions, and opens it. */
export async function renderCardDetail(serviceOptions, appOptions = {}) {
  const app = await renderApp({
    now: NOW,
    services: () => [buildService({ name: 'Work', ...serviceOptions })],
    ...appOptions,
    settings: { refreshOnOpen: false, ...appOptions.settings },
  });
  await openCard('Work');
  return app;
}

/** The visible texts inside element, in order. */
export function listTexts(element) {
  return within(element)
    .getAllByText(/./)
    .map(text => text.children.join(''));
}

/** The value of each StatTiles tile with this label. */
function listTileValues(label) {
  return screen.getAllByText(label).map(labelText => {
    let tile = labelText.parent;
    while (!tile.props.accessible) {
      tile = tile.parent;
    }
    return listTexts(tile)[1];
  });
}

export const getTileValues = (...labels) => labels.flatMap(listTileValues);

export const listResultRows = () =>
  screen.queryAllByTestId('check-result').map(listTexts);
