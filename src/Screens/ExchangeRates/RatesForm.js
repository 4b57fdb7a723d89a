import { CommonActions } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import ConfirmDialog from '../../Components/ConfirmDialog';
import Footnote from '../../Components/Footnote';
import Panel from '../../Components/Panel';
import SaveFailedNotice from '../../Components/SaveFailedNotice';
import ScreenLayout from '../../Components/ScreenLayout';
import { useConfirmDialog } from '../../Hooks/useConfirmDialog';
import { useDiscardGuard } from '../../Hooks/useDiscardGuard';
import { useFormatters } from '../../Hooks/useFormatters';
import { useTypedRates } from '../../Hooks/useTypedRates';
import { spacing } from '../../theme';
import { formatRateTexts, parseRateTexts } from '../../Utils/rateTexts';
import RateField from './RateField';

function RatesForm({ header }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { requestConfirmation, dialogProps } = useConfirmDialog();
  const { homeCurrency, foreignTotals, rates, savedAt, saveRates } =
    useTypedRates();
  const currencies = foreignTotals.map(({ currency }) => currency);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: formatRateTexts(currencies, rates),
    mode: 'onTouched',
  });
  const { errors, isSubmitting } = formState;
  const { exitScreen } = useDiscardGuard(formState, requestConfirmation);

  const submitRates = handleSubmit(async rateTexts => {
    const { error } = await saveRates(parseRateTexts(rateTexts));
    if (error) {
      setError('root.save', { type: error });
    } else {
      exitScreen(CommonActions.goBack());
    }
  });

  function getReturnKeyProps(nextCurrency) {
    return nextCurrency
      ? {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => setFocus(nextCurrency),
        }
      : { returnKeyType: 'done' };
  }

  const footer = (
    <>
      {errors.root && <SaveFailedNotice />}
      <Button
        label={t('common.save')}
        isBusy={isSubmitting}
        onPress={() => submitRates()}
      />
    </>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <AppText color="textSecondary" style={styles.introduction}>
        {t('rates.introduction', { homeCurrency })}
      </AppText>
      <Panel style={styles.fields}>
        {foreignTotals.map((total, index) => (
          <RateField
            key={total.currency}
            control={control}
            total={total}
            homeCurrency={homeCurrency}
            {...getReturnKeyProps(currencies[index + 1])}
          />
        ))}
      </Panel>
      {savedAt && (
        <Footnote>{t('rates.savedAt', { date: formatDate(savedAt) })}</Footnote>
      )}
      <ConfirmDialog {...dialogProps} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: spacing.xs },
  fields: { gap: spacing.lg },
});

export default RatesForm;
