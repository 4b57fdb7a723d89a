import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import HeaderSurface from '../../Components/HeaderSurface';
import IconButton from '../../Components/IconButton';
import { useTheme } from '../../Hooks/useTheme';
import { Route } from '../../Navigations/routes';
import { spacing } from '../../theme';
import MonthlyTotals from './MonthlyTotals';

function DashboardHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { headerPalette: palette } = useTheme();
  const buttonColors = {
    color: palette.text,
    backgroundColor: palette.overlay,
  };

  return (
    <HeaderSurface palette={palette} isRounded>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="title"
          color={palette.text}
          style={styles.title}
        >
          {t('common.appName')}
        </AppText>
        <IconButton
          icon="calendar-month"
          label={t('renewals.title')}
          onPress={() => navigation.navigate(Route.RENEWALS)}
          {...buttonColors}
        />
        <IconButton
          icon="settings"
          label={t('common.settings')}
          onPress={() => navigation.navigate(Route.SETTINGS)}
          {...buttonColors}
        />
      </View>
      <MonthlyTotals color={palette.text} />
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, marginLeft: spacing.xs },
});

export default DashboardHeader;
