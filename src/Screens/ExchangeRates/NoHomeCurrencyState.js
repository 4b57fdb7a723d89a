import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../Components/Button';
import CurrencySheet from '../../Components/CurrencySheet';
import EmptyState from '../../Components/EmptyState';
import Notice from '../../Components/Notice';
import { useSettings } from '../../Hooks/useSettings';

function NoHomeCurrencyState() {
  const { t } = useTranslation();
  const { saveSettings } = useSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function handleSelect(homeCurrency) {
    const { error } = await saveSettings({ homeCurrency });
    setHasSaveFailed(Boolean(error));
  }

  return (
    <>
      <EmptyState
        icon="currency-exchange"
        title={t('rates.noHomeCurrency.title')}
        message={t('rates.noHomeCurrency.message')}
      >
        <Button
          label={t('rates.noHomeCurrency.action')}
          onPress={() => setIsSheetVisible(true)}
        />
        {hasSaveFailed && (
          <Notice tone="error" message={t('common.saveFailed')} />
        )}
      </EmptyState>
      <CurrencySheet
        title={t('settings.homeCurrency')}
        isVisible={isSheetVisible}
        onSelect={handleSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export default NoHomeCurrencyState;
