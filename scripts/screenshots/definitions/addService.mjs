const openAddService = (page, t) =>
  page.getByRole('button', { name: t('dashboard.addService') }).click();

const searchFor = query => async (page, t) => {
  await openAddService(page, t);
  await page.getByLabel(t('addService.search')).fill(query);
};

export default [
  { name: 'add-service', steps: openAddService, isMain: true },
  { name: 'add-service-all', steps: openAddService, isFullLength: true },
  { name: 'add-service-search', steps: searchFor('月之暗面') },
  { name: 'add-service-no-match', steps: searchFor('Acme Assistant') },
].map(definition => ({ query: 'scenario=populated', ...definition }));
