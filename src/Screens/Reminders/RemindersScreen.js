import { useTranslation } from 'react-i18next';
import Footnote from '../../Components/Footnote';
import Icon from '../../Components/Icon';
import ListRow from '../../Components/ListRow';
import ListSection from '../../Components/ListSection';
import SaveFailedNotice from '../../Components/SaveFailedNotice';
import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';
import { REMINDER_LEAD_DAYS } from '../../Constants/enums';
import { useReminders } from '../../Hooks/useReminders';
import { useSaveFailure } from '../../Hooks/useSaveFailure';
import BlockedPanel from './BlockedPanel';
import UpcomingReminders from './UpcomingReminders';

const LEAD_DAYS_OPTIONS = [null, ...REMINDER_LEAD_DAYS];

function LeadDaysRow({ leadDays, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={t(`reminders.leadDays.${leadDays ?? 'off'}`)}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isSelected ? 'primary' : 'control'}
        />
      }
      onPress={onPress}
    />
  );
}

function RemindersScreen() {
  const { t } = useTranslation();
  const { leadDays, status, isBlocked, reminders, saveLeadDays } =
    useReminders();
  const { hasSaveFailed, handleSaveResult } = useSaveFailure();

  return (
    <ScreenLayout header={<ScreenHeader title={t('reminders.title')} />}>
      {isBlocked && <BlockedPanel />}
      <ListSection title={t('reminders.leadDaysTitle')}>
        {LEAD_DAYS_OPTIONS.map(option => (
          <LeadDaysRow
            key={String(option)}
            leadDays={option}
            isSelected={option === leadDays}
            onPress={() => saveLeadDays(option).then(handleSaveResult)}
          />
        ))}
      </ListSection>
      {hasSaveFailed && <SaveFailedNotice />}
      {status === 'off' && <Footnote>{t('reminders.offHint')}</Footnote>}
      {status === 'scheduled' && <UpcomingReminders reminders={reminders} />}
    </ScreenLayout>
  );
}

export default RemindersScreen;
