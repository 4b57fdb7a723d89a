import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Icon from '../../Components/Icon';
import Touchable from '../../Components/Touchable';
import { useFormatters } from '../../Hooks/useFormatters';
import { useMonthlyTotals } from '../../Hooks/useMonthlyTotals';
import { Route } from '../../Navigations/routes';
import { spacing } from '../../theme';

// The header does not scroll, so its text grows less than the cards' does.
const MAX_FONT_SCALE = 1.4;

function MonthlyTotals({ color }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormatters();
  const { totals, hiddenPlanCount, conversion } = useMonthlyTotals();

  if (totals.length === 0) {
    return null;
  }

  const [firstTotal, ...otherTotals] = totals;
  const textProps = { color, maxFontSizeMultiplier: MAX_FONT_SCALE };
  const missingCurrencies = conversion?.missingCurrencies ?? [];
  const addRateLabel = t('dashboard.addRates', {
    currencies: missingCurrencies.join(', '),
  });

  return (
    <View style={styles.totals}>
      <View accessible>
        <AppText variant="caption" {...textProps}>
          {t('dashboard.monthlyTotal')}
          {hiddenPlanCount > 0 &&
            ` · ${t('dashboard.includesHidden', { hiddenPlanCount })}`}
        </AppText>
        <View style={styles.amounts}>
          <AppText variant="amount" color={color}>
            {formatAmount(firstTotal.amount, firstTotal.currency)}
          </AppText>
          {otherTotals.map(({ amount, currency }) => (
            <AppText
              key={currency}
              variant={otherTotals.length > 1 ? 'label' : 'heading'}
              {...textProps}
            >
              {`+ ${formatAmount(amount, currency)}`}
            </AppText>
          ))}
        </View>
        {conversion && conversion.amount !== null && (
          <AppText variant="caption" {...textProps}>
            {t('dashboard.convertedTotal', {
              amount: formatAmount(conversion.amount, conversion.homeCurrency),
              currency: conversion.homeCurrency,
            })}
            {conversion.outdatedRatesDate &&
              ` · ${t('dashboard.ratesFrom', {
                date: formatDate(conversion.outdatedRatesDate),
              })}`}
          </AppText>
        )}
      </View>
      {missingCurrencies.length > 0 && (
        <Touchable
          label={addRateLabel}
          onPress={() => navigation.navigate(Route.EXCHANGE_RATES)}
          style={styles.addRate}
        >
          <AppText variant="captionStrong" {...textProps}>
            {addRateLabel}
          </AppText>
          <Icon name="chevron-right" size={18} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  addRate: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    marginVertical: -spacing.md,
  },
});

export default MonthlyTotals;
