import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import BillingNotice from '../../Components/BillingNotice';
import Button from '../../Components/Button';
import { FREE_CARD_LIMIT } from '../../Constants/limits';
import { useBillingActions } from '../../Hooks/useBillingActions';
import { useOffer } from '../../Hooks/useOffer';
import { Route } from '../../Navigations/routes';
import { spacing } from '../../theme';
import OfferBox from './OfferBox';
import { getOfferText } from './offerText';

function PurchaseSection({ isActive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offer, hasFailed, reloadOffer } = useOffer();
  const { runningAction, outcome, runAction } = useBillingActions();

  return (
    <View style={styles.section}>
      <OfferBox offer={offer} hasFailed={hasFailed} onRetry={reloadOffer} />
      {outcome && !isActive && <BillingNotice outcome={outcome} />}
      <Button
        label={t('paywall.subscribe')}
        isBusy={runningAction === 'purchase'}
        isDisabled={!offer || runningAction === 'restore'}
        onPress={() => runAction('purchase')}
      />
      <View style={styles.links}>
        <Button
          isCompact
          variant="text"
          label={t('paywall.restore')}
          isBusy={runningAction === 'restore'}
          onPress={() => runAction('restore')}
        />
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {offer ? getOfferText(offer, t).terms : t('paywall.renewalTerms')}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('paywall.scope', { cardLimit: FREE_CARD_LIMIT })}
      </AppText>
      <View style={styles.links}>
        <Button
          isCompact
          variant="text"
          label={t('paywall.terms')}
          onPress={() => navigation.navigate(Route.TERMS)}
        />
        <Button
          isCompact
          variant="text"
          label={t('paywall.privacy')}
          onPress={() => navigation.navigate(Route.PRIVACY)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});

export default PurchaseSection;
