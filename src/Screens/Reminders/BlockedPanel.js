import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import IconCircle from '../../Components/IconCircle';
import Panel from '../../Components/Panel';
import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { useReminders } from '../../Hooks/useReminders';
import { spacing } from '../../theme';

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
  const title = t(`reminders.blocked.${status}.title`);
  useAnnouncement(title);

  return (
    <Panel>
      <View style={styles.heading}>
        <IconCircle
          icon="notifications-off"
          tone={status === 'failed' ? 'error' : 'warning'}
        />
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </View>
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

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

export default BlockedPanel;
