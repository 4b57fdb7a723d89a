import BottomSheet from './BottomSheet';
import OptionList from './OptionList';

/** An OptionList in a sheet that closes after a choice. */
function PickerSheet({ title, isVisible, onSelect, onClose, ...listProps }) {
  function handleSelect(value) {
    onClose();
    onSelect(value);
  }

  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      isTall={Boolean(listProps.searchLabel)}
      onClose={onClose}
    >
      <OptionList {...listProps} onSelect={handleSelect} />
    </BottomSheet>
  );
}

export default PickerSheet;
