import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import IconCircle from '../../Components/IconCircle';
import ListRow from '../../Components/ListRow';
import ListSection from '../../Components/ListSection';
import Notice from '../../Components/Notice';
import ToggleRow from '../../Components/ToggleRow';
import { useBackupExport } from '../../Hooks/useBackupExport';
import { useReminders } from '../../Hooks/useReminders';
import { useSettings } from '../../Hooks/useSettings';
import { useTheme } from '../../Hooks/useTheme';
import { Route } from '../../Navigations/routes';
import { spacing } from '../../theme';

const EXPORT_TONES = { saved: 'success', failed: 'error' };

function RemindersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { leadDays, status, isBlocked } = useReminders();

  return (
    <ListRow
      leading={
        isBlocked ? (
          <IconCircle icon="notifications-off" tone="warning" />
        ) : (
          <IconCircle icon="notifications" />
        )
      }
      title={t('reminders.title')}
      subtitle={isBlocked && t(`reminders.blocked.${status}.title`)}
      value={!isBlocked && t(`reminders.leadDays.${leadDays ?? 'off'}`)}
      onPress={() => navigation.navigate(Route.REMINDERS)}
    />
  );
}

function ExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { exportStatus, startExport } = useBackupExport();
  const isExporting = exportStatus === 'exporting';

  return (
    <>
      <ListRow
        icon="ios-share"
        title={t('backup.export.title')}
        subtitle={t('backup.export.subtitle')}
        trailing={
          isExporting ? <ActivityIndicator color={colors.primary} /> : undefined
        }
        aria-busy={isExporting}
        disabled={isExporting}
        onPress={startExport}
      />
      {exportStatus in EXPORT_TONES && (
        <View style={styles.notice}>
          <Notice
            tone={EXPORT_TONES[exportStatus]}
            message={t(`backup.export.${exportStatus}`)}
          />
        </View>
      )}
    </>
  );
}

function DataSection({ onSaveResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings, saveSettings } = useSettings();

  return (
    <ListSection title={t('settings.remindersAndData')}>
      <RemindersRow />
      <ToggleRow
        icon="sync"
        title={t('settings.refreshOnOpen')}
        subtitle={t('settings.refreshOnOpenDetail')}
        isOn={settings.refreshOnOpen}
        onChange={refreshOnOpen =>
          saveSettings({ refreshOnOpen }).then(onSaveResult)
        }
      />
      <ExportRow />
      <ListRow
        icon="file-download"
        title={t('backup.title')}
        onPress={() => navigation.navigate(Route.IMPORT_BACKUP)}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});

export default DataSection;
