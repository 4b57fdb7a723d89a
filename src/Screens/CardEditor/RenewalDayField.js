import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import AppText from '../../Components/AppText';
import BottomSheet from '../../Components/BottomSheet';
import SelectField from '../../Components/SelectField';
import { MAX_RENEWAL_DAY } from '../../Constants/limits';
import ChoiceGrid from './ChoiceGrid';
import FieldContainer from './FieldContainer';
import { useEditorField } from './useEditorField';

// Seven 44 pt targets and the sheet's padding.
const MIN_SEVEN_COLUMN_WIDTH = 342;
const DAY_OPTIONS = Array.from({ length: MAX_RENEWAL_DAY }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

function RenewalDayField() {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const { value, error, onChange } = useEditorField('renewalDay');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleSelect(day) {
    setIsSheetVisible(false);
    onChange(day);
  }

  return (
    <FieldContainer name="renewalDay" width={104}>
      <SelectField
        label={t('editor.plan.renewalDay')}
        valueText={String(value ?? t('editor.plan.dayNotSet'))}
        error={error}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={t('editor.plan.renewalDay')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <ChoiceGrid
          options={DAY_OPTIONS}
          value={value}
          columnCount={width < MIN_SEVEN_COLUMN_WIDTH ? 6 : 7}
          renderOption={(day, colorToken) => (
            <AppText variant="label" color={colorToken}>
              {day}
            </AppText>
          )}
          onSelect={handleSelect}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('editor.plan.shortMonthHint')}
        </AppText>
      </BottomSheet>
    </FieldContainer>
  );
}

export default RenewalDayField;
