import { createSelector } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { useCallback, useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import {
  selectOrderedCards,
  selectPlans,
  selectSettings,
} from '../Redux/selectors';
import { listOverdueReminders, listReminders } from '../Utils/reminderSchedule';
import { useDependencies } from './useDependencies';
import { useFormatters } from './useFormatters';
import { useIpMask } from './useIpMask';

const OFF_SCHEDULE = { status: 'off', reminders: [] };
const FAILED_SCHEDULE = { status: 'failed', reminders: [] };

const selectLeadDays = state => selectSettings(state).reminderLeadDays;

// Not derived from selectServices, which changes on every balance refresh.
const selectBilledServices = createSelector(
  [selectOrderedCards, selectPlans],
  (cards, plans) => {
    const plansByCardId = new Map(plans.map(plan => [plan.cardId, plan]));
    return cards
      .map(card => ({ card, plan: plansByCardId.get(card.id) }))
      .filter(({ plan }) => plan);
  },
);

async function createSchedule(notifications, billedServices, leadDays) {
  if (leadDays === null) {
    return OFF_SCHEDULE;
  }
  const permission = await notifications.getPermission();
  if (permission !== 'granted') {
    return { status: permission, reminders: [] };
  }
  const now = Date.now();
  const reminders = [
    ...listOverdueReminders(billedServices, leadDays, now),
    ...listReminders(billedServices, leadDays, now),
  ];
  return { status: 'scheduled', reminders };
}

/** Returns a function that replaces the system's pending notifications. */
function useReplaceReminders(leadDays) {
  const { notifications } = useDependencies();
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const maskIps = useIpMask();

  return useCallback(
    reminders =>
      notifications.replaceReminders(
        reminders.map(({ id, card, plan, renewalDate, triggerAt }) => ({
          id,
          cardId: card.id,
          title: t(`reminders.notification.title.${leadDays}`, {
            name: maskIps(card.name),
          }),
          body: t('reminders.notification.body', {
            price: formatAmount(plan.monthlyPrice, plan.currency),
            date: formatDate(renewalDate),
          }),
          triggerAt,
        })),
        { channelName: t('reminders.title') },
      ),
    [notifications, leadDays, t, formatAmount, formatDate, maskIps],
  );
}

/**
 * Keeps the pending notifications synchronized with the cards and settings. `status`
 * is 'off', 'scheduled', 'failed', or the permission 'denied' or 'undetermined'.
 */
export function useReminderScheduler() {
  const { notifications } = useDependencies();
  const billedServices = useSelector(selectBilledServices);
  const leadDays = useSelector(selectLeadDays);
  const replaceReminders = useReplaceReminders(leadDays);
  const [enqueue] = useState(() => pLimit(1));
  const [schedule, setSchedule] = useState(OFF_SCHEDULE);
  const [requestCount, reschedule] = useReducer(count => count + 1, 0);

  useEffect(() => {
    // The time zone or the permission may have changed in the background.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        reschedule();
      }
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    let isSuperseded = false;
    enqueue(async () => {
      if (isSuperseded) {
        return;
      }
      try {
        const nextSchedule = await createSchedule(
          notifications,
          billedServices,
          leadDays,
        );
        await replaceReminders(nextSchedule.reminders);
        setSchedule(nextSchedule);
      } catch {
        setSchedule(FAILED_SCHEDULE);
      }
    });
    return () => {
      isSuperseded = true;
    };
  }, [
    enqueue,
    notifications,
    billedServices,
    leadDays,
    replaceReminders,
    requestCount,
  ]);

  return { ...schedule, reschedule };
}
