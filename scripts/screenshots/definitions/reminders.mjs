import { injectFailure } from '../steps.mjs';

async function openReminders(page, t) {
  await page.getByRole('button', { name: t('common.settings') }).click();
  await page.getByRole('button', { name: t('reminders.title') }).click();
}

const createQuery = (scenario, permission) =>
  `scenario=${scenario}&permission=${permission}&settings={"reminderLeadDays":3}`;

export default [
  { name: 'reminders-off', query: 'scenario=populated' },
  {
    name: 'reminders-on',
    query: createQuery('populated', 'granted'),
    isMain: true,
    isFullLength: true,
  },
  {
    name: 'reminders-extremes',
    query: createQuery('extremes', 'granted'),
    isFullLength: true,
  },
  { name: 'reminders-no-plans', query: createQuery('empty', 'granted') },
  {
    name: 'reminders-denied',
    query: createQuery('populated', 'denied'),
    isMain: true,
  },
  {
    name: 'reminders-undetermined',
    query: createQuery('populated', 'undetermined'),
  },
  {
    name: 'reminders-failed',
    query: 'scenario=populated',
    steps: async (page, t) => {
      await openReminders(page, t);
      await injectFailure('notifications', 'replaceReminders')(page);
      await page
        .getByRole('radio', { name: t('reminders.leadDays.1') })
        .click();
    },
  },
].map(definition => ({ steps: openReminders, ...definition }));
