import { useTranslation } from 'react-i18next';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import ListSection from '../../Components/ListSection';
import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';
import { useRenewals } from '../../Hooks/useRenewals';
import { Route } from '../../Navigations/routes';
import CostPanel from './CostPanel';
import RenewalRow from './RenewalRow';

const UPCOMING_DAYS = 7;

function RenewalList({ title, renewals }) {
  return (
    renewals.length > 0 && (
      <ListSection title={title}>
        {renewals.map(renewal => (
          <RenewalRow key={renewal.card.id} {...renewal} />
        ))}
      </ListSection>
    )
  );
}

function RenewalsScreen({ navigation }) {
  const { t } = useTranslation();
  const { renewals, costGroups, outdatedRatesDate } = useRenewals();
  const remindersAction = {
    icon: 'notifications',
    label: t('reminders.title'),
    onPress: () => navigation.navigate(Route.REMINDERS),
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('renewals.title')} action={remindersAction} />
      }
    >
      {renewals.length === 0 && (
        <EmptyState
          icon="event-available"
          title={t('renewals.empty.title')}
          message={t('renewals.empty.message')}
        >
          <Button
            variant="secondary"
            label={t('renewals.empty.action')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
      {costGroups.map(group => (
        <CostPanel
          key={group.currency}
          group={group}
          hasTitle={costGroups.length > 1}
          outdatedRatesDate={outdatedRatesDate}
        />
      ))}
      <RenewalList
        title={t('renewals.nextDays', { days: UPCOMING_DAYS })}
        renewals={renewals.filter(({ days }) => days <= UPCOMING_DAYS)}
      />
      <RenewalList
        title={t('renewals.later')}
        renewals={renewals.filter(({ days }) => days > UPCOMING_DAYS)}
      />
    </ScreenLayout>
  );
}

export default RenewalsScreen;
