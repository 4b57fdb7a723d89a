import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ReminderProvider from '../Components/ReminderProvider';
import { useTheme } from '../Hooks/useTheme';
import AddServiceScreen from '../Screens/AddService/AddServiceScreen';
import CardDetailScreen from '../Screens/CardDetail/CardDetailScreen';
import CardEditorScreen from '../Screens/CardEditor/CardEditorScreen';
import DashboardScreen from '../Screens/Dashboard/DashboardScreen';
import ExchangeRatesScreen from '../Screens/ExchangeRates/ExchangeRatesScreen';
import ImportBackupScreen from '../Screens/ImportBackup/ImportBackupScreen';
import LicensesScreen from '../Screens/Legal/LicensesScreen';
import PrivacyScreen from '../Screens/Legal/PrivacyScreen';
import TermsScreen from '../Screens/Legal/TermsScreen';
import PaywallScreen from '../Screens/Paywall/PaywallScreen';
import RemindersScreen from '../Screens/Reminders/RemindersScreen';
import RenewalsScreen from '../Screens/Renewals/RenewalsScreen';
import SettingsScreen from '../Screens/Settings/SettingsScreen';
import { Route } from './routes';
import { useReminderNavigation } from './useReminderNavigation';

const Stack = createStackNavigator();

function createNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}

function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const reminderNavigationProps = useReminderNavigation();
  const isMotionReduced = useReducedMotion();
  const getAnimation = animation => (isMotionReduced ? 'none' : animation);

  return (
    <ReminderProvider>
      <NavigationContainer theme={navigationTheme} {...reminderNavigationProps}>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation: getAnimation('default'),
            cardStyle: styles.card,
          }}
        >
          <Stack.Screen name={Route.DASHBOARD} component={DashboardScreen} />
          <Stack.Screen name={Route.ADD_SERVICE} component={AddServiceScreen} />
          <Stack.Screen name={Route.CARD_EDITOR} component={CardEditorScreen} />
          <Stack.Screen name={Route.CARD_DETAIL} component={CardDetailScreen} />
          <Stack.Screen
            name={Route.PAYWALL}
            component={PaywallScreen}
            options={{ animation: getAnimation('slide_from_bottom') }}
          />
          <Stack.Screen name={Route.RENEWALS} component={RenewalsScreen} />
          <Stack.Screen name={Route.SETTINGS} component={SettingsScreen} />
          <Stack.Screen
            name={Route.EXCHANGE_RATES}
            component={ExchangeRatesScreen}
          />
          <Stack.Screen name={Route.REMINDERS} component={RemindersScreen} />
          <Stack.Screen
            name={Route.IMPORT_BACKUP}
            component={ImportBackupScreen}
          />
          <Stack.Screen name={Route.TERMS} component={TermsScreen} />
          <Stack.Screen name={Route.PRIVACY} component={PrivacyScreen} />
          <Stack.Screen name={Route.LICENSES} component={LicensesScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ReminderProvider>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default RootNavigator;
