import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../Components/AppText';
import TextField from '../../Components/TextField';
import { useFormatters } from '../../Hooks/useFormatters';
import { spacing } from '../../theme';
import { getRateError, parseRate } from '../../Utils/money';
import { convertTotals } from '../../Utils/monthlyTotals';

/** An empty field is valid: it leaves its currency without a rate. */
function validateRate(text) {
  const errorCode = getRateError(text);
  return errorCode === null || errorCode === 'empty' || errorCode;
}

/** The rate of total.currency, with total converted by it as the example. */
function RateField({ control, total, homeCurrency, ...inputProps }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { currency } = total;
  const { field, fieldState } = useController({
    control,
    name: currency,
    defaultValue: '',
    rules: { validate: validateRate },
  });
  const { amount: convertedAmount } = convertTotals([total], homeCurrency, {
    [currency]: parseRate(field.value),
  });
  const hintKey = convertedAmount === null ? 'missingRate' : 'example';

  return (
    <TextField
      ref={field.ref}
      label={t('rates.fieldLabel', { currency, homeCurrency })}
      hint={t(`rates.${hintKey}`, {
        amount: formatAmount(total.amount, currency),
        convertedAmount: formatAmount(convertedAmount, homeCurrency),
      })}
      error={fieldState.error && t(`rates.errors.${fieldState.error.message}`)}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      inputMode="decimal"
      trailing={
        <AppText variant="label" color="textSecondary" style={styles.unit}>
          {homeCurrency}
        </AppText>
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  unit: { flexShrink: 0, paddingRight: spacing.sm },
});

export default RateField;
