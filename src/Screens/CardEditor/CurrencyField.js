import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CurrencySheet from '../../Components/CurrencySheet';
import SelectField from '../../Components/SelectField';
import FieldContainer from './FieldContainer';
import { useEditorField } from './useEditorField';

function CurrencyField() {
  const { t } = useTranslation();
  const { value, onChange } = useEditorField('currency');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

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
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </FieldContainer>
  );
}

export default CurrencyField;
