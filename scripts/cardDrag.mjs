// Drags Dashboard cards with the mouse, for browser tests and screenshots.

// Fragments of the inline style that the sortable grid gives a card's wrapper.
const MEASURED_STYLE = 'position: absolute';
const LIFTED_STYLE = 'scale(1.05)';
const DROPPED_STYLE = 'transform: scale(1);';

export function getCard(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

function waitForWrapperStyle(card, style) {
  return card
    .page()
    .locator(`[style*="drop-shadow"][style*="${style}"]`)
    .filter({ has: card })
    .waitFor();
}

export async function liftCard(card) {
  // The grid ignores a drag until it has measured its items.
  await waitForWrapperStyle(card, MEASURED_STYLE);
  await card.hover();
  await card.page().mouse.down();
  await waitForWrapperStyle(card, LIFTED_STYLE);
}

export async function dropCard(card) {
  await card.page().mouse.up();
  await waitForWrapperStyle(card, DROPPED_STYLE);
}
