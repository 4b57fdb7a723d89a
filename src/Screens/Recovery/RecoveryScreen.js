import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import ScreenLayout from '../../Components/ScreenLayout';
import { useTheme } from '../../Hooks/useTheme';

const ICONS = {
  read_failed: 'sd-card-alert',
  newer_version: 'system-update',
  render_failed: 'healing',
};

/** Replaces the navigator when stored data cannot be opened or rendering throws. */
function RecoveryScreen({ cause, onRetry }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ScreenLayout header={<View style={{ height: insets.top }} />}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon={ICONS[cause]}
        tone="warning"
        title={t(`common.recovery.${cause}.title`)}
        message={t(`common.recovery.${cause}.message`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScreenLayout>
  );
}

export default RecoveryScreen;
