import { act } from '@testing-library/react-native';
import LinearGradient from '../../dev/fakes/LinearGradient';
import { buildService } from '../../dev/scenarios/builders';
import { getCardPalette } from '../../src/Utils/color';
import { advanceTime, renderApp } from '../support/renderApp';
import { getCard, pullToRefresh } from '../support/userActions';

const COLORS = ['#AA0000', '#00AA00', '#0000AA'];

test("one card's result re-renders exactly that card", async () => {
  // Each render of a card renders one gradient in the card's colour.
  const renderGradient = jest.fn(LinearGradient);
  const resolveFunctions = [];
  await renderApp({
    services: COLORS.map(colorHex =>
      buildService({ name: colorHex, colorHex }),
    ),
    settings: { refreshOnOpen: false },
    checkConnection: () =>
      new Promise(resolve => resolveFunctions.push(resolve)),
    LinearGradient: renderGradient,
  });
  await pullToRefresh();
  renderGradient.mockClear();

  await act(async () =>
    resolveFunctions[1]({ outcome: 'ok', durationMs: 123, httpStatus: 200 }),
  );
  await advanceTime(1000);

  expect(getCard(COLORS[1])).toHaveAccessibleName(/123 ms$/);
  expect(renderGradient.mock.calls.map(([props]) => props.colors)).toEqual([
    getCardPalette(COLORS[1]).gradient,
  ]);
});
