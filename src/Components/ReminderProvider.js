import { ReminderScheduleContext } from '../Hooks/useReminders';
import { useReminderScheduler } from '../Hooks/useReminderScheduler';

/** Runs the app's one reminder scheduler and shares its state with useReminders. */
function ReminderProvider({ children }) {
  const schedule = useReminderScheduler();
  return (
    <ReminderScheduleContext value={schedule}>
      {children}
    </ReminderScheduleContext>
  );
}

export default ReminderProvider;
