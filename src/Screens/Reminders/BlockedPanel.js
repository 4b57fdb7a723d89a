import { useTranslation } from 'react-i18next';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import Notice from '../../Components/Notice';
import Panel from '../../Components/Panel';
import { useReminders } from '../../Hooks/useReminders';

/** Says why reminders will not arrive, and offers the one action that fixes it. */
function BlockedPanel() {
  const { t } = useTranslation();
  const { status, openSystemSettings, requestPermission, reschedule } =
    useReminders();
  const actions = {
    denied: openSystemSettings,
    undetermined: requestPermission,
    failed: reschedule,
  };

  return (
    <Panel>
      <Notice
        tone={status === 'failed' ? 'error' : 'warning'}
        icon="notifications-off"
        message={t(`reminders.blocked.${status}.title`)}
      />
      <AppText color="textSecondary">
        {t(`reminders.blocked.${status}.message`)}
      </AppText>
      <Button
        isCompact
        label={t(`reminders.blocked.${status}.action`)}
        onPress={actions[status]}
      />
    </Panel>
  );
}

export default BlockedPanel;
