import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { useTheme, useThemedStyles } from '../../Hooks/useTheme';
import { radius, spacing } from '../../theme';
import { getOfferText } from './offerText';

/** The store's price, or its loading or failed state in a box of the same size. */
function OfferBox({ offer, hasFailed, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  useAnnouncement(hasFailed ? t('paywall.storeUnreachable') : null);

  if (hasFailed) {
    return (
      <View style={[styles.box, styles.failed]}>
        <AppText color="warning" style={styles.message}>
          {t('paywall.storeUnreachable')}
        </AppText>
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={onRetry}
        />
      </View>
    );
  }
  if (!offer) {
    return (
      <View accessible aria-busy style={[styles.box, styles.loading]}>
        <ActivityIndicator color={colors.primary} />
        <AppText color="textSecondary">{t('paywall.loadingPrice')}</AppText>
      </View>
    );
  }

  // App Review requires the billed amount to be more prominent than the trial.
  const { title, detail, perPeriod } = getOfferText(offer, t);
  return (
    <View accessible style={styles.box}>
      <View style={styles.titles}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <View style={styles.price}>
        <AppText variant="display">{offer.price}</AppText>
        <AppText variant="caption" color="textSecondary">
          {perPeriod}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      minHeight: 72,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderWidth: 2,
      borderColor: colors.primary,
      borderRadius: radius.tile,
      backgroundColor: colors.primaryTint,
    },
    loading: {
      justifyContent: 'center',
      borderColor: colors.border,
      backgroundColor: colors.inset,
    },
    failed: {
      borderColor: colors.warningTint,
      backgroundColor: colors.warningTint,
    },
    message: { flexGrow: 1, flexBasis: 150 },
    titles: { flexShrink: 1 },
    price: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      flexShrink: 1,
      alignItems: 'baseline',
      columnGap: spacing.xs,
    },
  });

export default OfferBox;
