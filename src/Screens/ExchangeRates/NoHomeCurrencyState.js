import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../Components/Button';
import CurrencySheet from '../../Components/CurrencySheet';
import EmptyState from '../../Components/EmptyState';
import SaveFailedNotice from '../../Components/SaveFailedNotice';
import { useSaveFailure } from '../../Hooks/useSaveFailure';
import { useSettings } from '../../Hooks/useSettings';

function NoHomeCurrencyState() {
  const { t } = useTranslation();
  const { saveSettings } = useSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { hasSaveFailed, handleSaveResult } = useSaveFailure();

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
        {hasSaveFailed && <SaveFailedNotice />}
      </EmptyState>
      <CurrencySheet
        title={t('settings.homeCurrency')}
        isVisible={isSheetVisible}
        onSelect={homeCurrency =>
          saveSettings({ homeCurrency }).then(handleSaveResult)
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export default NoHomeCurrencyState;
