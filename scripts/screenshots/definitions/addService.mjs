import { pressControl } from '../steps.mjs';

const openAddService = pressControl('button', 'dashboard.addService');

const searchProviders = query => async (page, t) => {
  await openAddService(page, t);
  await page.getByLabel(t('addService.search')).fill(query);
};

export default [
  { name: 'add-service', steps: openAddService, isMain: true },
  { name: 'add-service-all', steps: openAddService, isFullLength: true },
  { name: 'add-service-search', steps: searchProviders('月之暗面') },
  { name: 'add-service-no-match', steps: searchProviders('Acme Assistant') },
].map(definition => ({ query: 'scenario=populated', ...definition }));
