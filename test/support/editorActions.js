import { buildService } from '../../dev/scenarios/builders';
import { renderApp } from './renderApp';
import { openCard, pressButton } from './userActions';

/** Starts from a fresh install and opens the editor of the provider `name`. */
export async function openNewCardEditor(name, appOptions) {
  const app = await renderApp(appOptions);
  await pressButton('Add a service');
  await pressButton(new RegExp(`^${name}(,|$)`));
  return app;
}

/** Starts with one card built from `serviceOptions` and opens its editor. */
export async function openSavedCardEditor(serviceOptions, settings) {
  const card = { id: 'saved-card', name: 'Saved' };
  const app = await renderApp({
    services: () => [buildService({ ...serviceOptions, ...card })],
    settings: { refreshOnOpen: false, ...settings },
  });
  await openCard(card.name);
  await pressButton('Edit');
  return { ...app, cardId: card.id };
}
