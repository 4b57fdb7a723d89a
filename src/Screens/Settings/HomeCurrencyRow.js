import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../Components/ConfirmDialog';
import CurrencySheet from '../../Components/CurrencySheet';
import ListRow from '../../Components/ListRow';
import { useConfirmDialog } from '../../Hooks/useConfirmDialog';
import { useTypedRates } from '../../Hooks/useTypedRates';

function HomeCurrencyRow({ onSelect }) {
  const { t } = useTranslation();
  const { homeCurrency, savedAt } = useTypedRates();
  const { requestConfirmation, dialogProps } = useConfirmDialog();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function confirmClearingRates() {
    return requestConfirmation({
      icon: 'currency-exchange',
      title: t('settings.clearRates.title'),
      message: t('settings.clearRates.message', { homeCurrency }),
      confirmLabel: t('settings.clearRates.confirm'),
    });
  }

  async function handlePress() {
    setIsSheetVisible(savedAt === null || (await confirmClearingRates()));
  }

  return (
    <>
      <ListRow
        icon="currency-exchange"
        title={t('settings.homeCurrency')}
        subtitle={t('settings.homeCurrencyDetail')}
        value={homeCurrency ?? t('settings.off')}
        onPress={handlePress}
      />
      <ConfirmDialog {...dialogProps} />
      <CurrencySheet
        title={t('settings.homeCurrency')}
        noneLabel={t('settings.off')}
        value={homeCurrency}
        isVisible={isSheetVisible}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export default HomeCurrencyRow;
