import { buildService } from '../../dev/scenarios/builders';
import { renderApp } from './renderApp';
import { openCard, pressButton, pressControl } from './userActions';

/** Starts from a fresh install and opens the editor of the provider `name`. */
export async function openNewCardEditor(name, appOptions) {
  const app = await renderApp(appOptions);
  await pressButton('Add a service');
  await pressButton(new RegExp(`^${name}(,|$)`));
  return app;
}

/** Starts with one card built from `serviceOptions` and opens its editor. */
export async function openSavedCardEditor(serviceOptions, settings) {
  const service = buildService(serviceOptions);
  const app = await renderApp({
    services: [service],
    settings: { refreshOnOpen: false, ...settings },
  });
  await openCard(service.card.name);
  await pressButton('Edit');
  return { ...app, cardId: service.card.id };
}

/** Opens the sheet of the field `label` and picks the option `name`. */
export async function chooseOption(label, name) {
  await pressButton(new RegExp(`^${label},`));
  await pressControl('radio', name);
}

export function readRecords(storage, collectionName) {
  return JSON.parse(storage.entries.get(collectionName) ?? '[]');
}
