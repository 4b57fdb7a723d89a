import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FocusedStatusBar from '../../Components/FocusedStatusBar';
import IconButton from '../../Components/IconButton';
import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { useSubscription } from '../../Hooks/useSubscription';
import { useTheme, useThemedStyles } from '../../Hooks/useTheme';
import { Route } from '../../Navigations/routes';
import { contentColumn, spacing } from '../../theme';
import BenefitList from './BenefitList';
import PaywallHero from './PaywallHero';
import PurchaseSection from './PurchaseSection';

function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isActive } = useSubscription();
  const nextRoute = route.params?.nextRoute;

  useAnnouncement(isActive ? t('paywall.activated') : null);

  // Following the entitlement covers a purchase, a restore and a late approval
  // alike. A closed Paywall is not focused, so it never navigates.
  useFocusEffect(
    useCallback(() => {
      if (isActive && nextRoute) {
        navigation.replace(nextRoute);
      } else if (isActive) {
        navigation.goBack();
      }
    }, [isActive, navigation, nextRoute]),
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar isOnLightBackground={!isDark} />
      <View style={[StyleSheet.absoluteFill, styles.decorationClip]}>
        <View style={styles.decoration} />
      </View>
      <View style={[styles.close, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon="close"
          color="text"
          backgroundColor={colors.raised}
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        ]}
      >
        <PaywallHero isAddingCard={nextRoute === Route.ADD_SERVICE} />
        <BenefitList />
        <PurchaseSection isActive={isActive} />
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    decorationClip: { overflow: 'hidden', pointerEvents: 'none' },
    decoration: {
      position: 'absolute',
      top: '-39%',
      left: '-40%',
      width: '170%',
      height: '66%',
      borderRadius: 80,
      opacity: 0.6,
      backgroundColor: colors.primaryTint,
      transform: [{ rotate: '-25deg' }],
    },
    close: { position: 'absolute', right: spacing.lg, zIndex: 1 },
    content: {
      ...contentColumn,
      maxWidth: 480,
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.lg,
      paddingTop: spacing.sm,
      paddingHorizontal: spacing.xl,
    },
  });

export default PaywallScreen;
