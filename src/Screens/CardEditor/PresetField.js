import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import PickerSheet from '../../Components/PickerSheet';
import SelectField from '../../Components/SelectField';
import { useFormatters } from '../../Hooks/useFormatters';
import { findPreset } from '../../Utils/providerCatalog';
import { useEditorField } from './useEditorField';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

function PresetField({ presets }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { setValue } = useFormContext();
  const { value, onChange } = useEditorField('presetId');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = [
    ...presets.map(preset => ({
      value: preset.id,
      label: preset.name,
      detail: formatPrice(preset),
    })),
    { value: null, label: t('editor.plan.customPrice') },
  ];

  function handleSelect(presetId) {
    onChange(presetId);
    const preset = findPreset(presetId);
    if (preset) {
      setValue('price', preset.monthlyPrice.toFixed(2), EDIT_OPTIONS);
      setValue('currency', preset.currency, EDIT_OPTIONS);
    }
  }

  return (
    <>
      <SelectField
        label={t('editor.plan.preset')}
        valueText={findPreset(value)?.name ?? t('editor.plan.customPrice')}
        onPress={() => setIsSheetVisible(true)}
      />
      <PickerSheet
        title={t('editor.plan.preset')}
        options={options}
        value={value}
        isVisible={isSheetVisible}
        onSelect={handleSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export default PresetField;
