import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCIES } from '../Constants/currencies';
import PickerSheet from './PickerSheet';

/** The ISO 4217 picker. noneLabel adds a first option whose value is null. */
function CurrencySheet({ noneLabel, ...sheetProps }) {
  const { t } = useTranslation();
  const options = useMemo(() => {
    const commonNames = t('common.currencyNames', { returnObjects: true });
    const commonOptions = Object.entries(commonNames).map(([code, name]) => ({
      value: code,
      label: code,
      detail: name,
    }));
    const otherOptions = CURRENCIES.filter(
      ({ code }) => !(code in commonNames),
    ).map(({ code, name }) => ({ value: code, label: code, detail: name }));
    const noneOptions = noneLabel ? [{ value: null, label: noneLabel }] : [];
    return [...noneOptions, ...commonOptions, ...otherOptions];
  }, [noneLabel, t]);

  return (
    <PickerSheet
      options={options}
      searchLabel={t('common.searchCurrencies')}
      {...sheetProps}
    />
  );
}

export default CurrencySheet;
