import { useTranslation } from 'react-i18next';
import AppText from '../../Components/AppText';
import Footnote from '../../Components/Footnote';
import ListRow from '../../Components/ListRow';
import ListSection from '../../Components/ListSection';
import Notice from '../../Components/Notice';
import ServiceAvatar from '../../Components/ServiceAvatar';
import { useFormatters } from '../../Hooks/useFormatters';
import { useNow } from '../../Hooks/useNow';
import { MAX_REMINDER_COUNT } from '../../Utils/reminderSchedule';

const VISIBLE_REMINDER_COUNT = 5;

function UpcomingReminders({ reminders }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const now = useNow();

  if (reminders.length === 0) {
    return <Notice tone="primary" message={t('reminders.upcoming.empty')} />;
  }
  return (
    <>
      <ListSection title={t('reminders.upcoming.title')}>
        {reminders
          .filter(({ triggerAt }) => triggerAt > now)
          .slice(0, VISIBLE_REMINDER_COUNT)
          .map(({ id, card, plan, renewalDate, triggerAt }) => (
            <ListRow
              key={id}
              leading={
                <ServiceAvatar
                  iconKey={card.iconKey}
                  colorHex={card.colorHex}
                />
              }
              title={card.name}
              subtitle={t('reminders.upcoming.renewal', {
                price: formatAmount(plan.monthlyPrice, plan.currency),
                date: formatDate(renewalDate),
              })}
              trailing={
                <AppText variant="label">{formatDate(triggerAt)}</AppText>
              }
            />
          ))}
      </ListSection>
      <Footnote>
        {t('reminders.upcoming.hint', { maxCount: MAX_REMINDER_COUNT })}
      </Footnote>
    </>
  );
}

export default UpcomingReminders;
