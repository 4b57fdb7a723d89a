import { createContext, useContext } from 'react';
import { useDependencies } from './useDependencies';
import { useSettings } from './useSettings';

/** Holds the result of useReminderScheduler. */
export const ReminderScheduleContext = createContext(null);

const BLOCKED_STATUSES = ['denied', 'undetermined', 'failed'];

export function useReminders() {
  const { notifications } = useDependencies();
  const { settings, saveSettings } = useSettings();
  const { status, reminders, reschedule } = useContext(ReminderScheduleContext);

  async function requestPermission() {
    // The scheduler reads the permission again and reports what it finds.
    await Promise.allSettled([notifications.requestPermission()]);
    reschedule();
  }

  /** `leadDays` null turns reminders off. Resolves to {} or { error }. */
  async function saveLeadDays(leadDays) {
    if (leadDays !== null && status !== 'scheduled') {
      await requestPermission();
    }
    return saveSettings({ reminderLeadDays: leadDays });
  }

  return {
    leadDays: settings.reminderLeadDays,
    status,
    isBlocked: BLOCKED_STATUSES.includes(status),
    reminders,
    saveLeadDays,
    requestPermission,
    reschedule,
    // If this fails, the screen still says where the setting is.
    openSystemSettings: () =>
      Promise.allSettled([notifications.openSettings()]),
  };
}
