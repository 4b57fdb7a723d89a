import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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

function RowNotice(noticeProps) {
  return (
    <View style={styles.notice}>
      <Notice {...noticeProps} />
    </View>
  );
}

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

function RefreshOnOpenRow() {
  const { t } = useTranslation();
  const { settings, saveSettings } = useSettings();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function handleChange(refreshOnOpen) {
    const { error } = await saveSettings({ refreshOnOpen });
    setHasSaveFailed(Boolean(error));
  }

  return (
    <>
      <ToggleRow
        icon="sync"
        title={t('reminders.refreshOnOpen.title')}
        subtitle={t('reminders.refreshOnOpen.subtitle')}
        isOn={settings.refreshOnOpen}
        onChange={handleChange}
      />
      {hasSaveFailed && (
        <RowNotice tone="error" message={t('common.saveFailed')} />
      )}
    </>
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
        <RowNotice
          tone={EXPORT_TONES[exportStatus]}
          message={t(`backup.export.${exportStatus}`)}
        />
      )}
    </>
  );
}

function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListSection title={t('reminders.sectionTitle')}>
      <RemindersRow />
      <RefreshOnOpenRow />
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
