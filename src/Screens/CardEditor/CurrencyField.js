import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CurrencySheet from '../../Components/CurrencySheet';
import SelectField from '../../Components/SelectField';
import FieldContainer from './FieldContainer';
import { useEditorField } from './useEditorField';

function CurrencyField() {
  const { t } = useTranslation();
  const { trigger } = useFormContext();
  const { value, onChange } = useEditorField('currency');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleSelect(currency) {
    onChange(currency);
    // A currency symbol in the price must match the new currency.
    trigger('price');
  }

  return (
    <FieldContainer name="currency" width={86}>
      <SelectField
        label={t('editor.plan.currency')}
        valueText={value}
        onPress={() => setIsSheetVisible(true)}
      />
      <CurrencySheet
        title={t('editor.plan.currency')}
        value={value}
        isVisible={isSheetVisible}
        onSelect={handleSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </FieldContainer>
  );
}

export default CurrencyField;
