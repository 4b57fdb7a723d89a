import { useState } from 'react';
import ListRow from '../../Components/ListRow';
import PickerSheet from '../../Components/PickerSheet';

/** A row that shows the selected one of its options and opens their picker. */
function ChoiceRow({ icon, title, options, value, onSelect }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value).label}
        onPress={() => setIsSheetVisible(true)}
      />
      <PickerSheet
        title={title}
        options={options}
        value={value}
        isVisible={isSheetVisible}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export default ChoiceRow;
