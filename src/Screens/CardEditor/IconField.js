import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BottomSheet from '../../Components/BottomSheet';
import SelectField from '../../Components/SelectField';
import ServiceIcon from '../../Components/ServiceIcon';
import { useTheme } from '../../Hooks/useTheme';
import { getReadableColor } from '../../Utils/color';
import IconGrid, { getIconLabel } from './IconGrid';
import { useEditorField } from './useEditorField';

function IconField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, onChange } = useEditorField('iconKey');
  const colorHex = useWatch({ name: 'colorHex' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleSelect(iconKey) {
    setIsSheetVisible(false);
    onChange(iconKey);
  }

  return (
    <>
      <SelectField
        label={t('editor.appearance.icon')}
        valueText={getIconLabel(value, t)}
        onPress={() => setIsSheetVisible(true)}
        style={styles.field}
      >
        <ServiceIcon
          iconKey={value}
          color={getReadableColor(colorHex, colors.inset)}
        />
      </SelectField>
      <BottomSheet
        isTall
        title={t('editor.appearance.icon')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <IconGrid value={value} onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: { minWidth: 82 },
});

export default IconField;
