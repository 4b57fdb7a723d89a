import { useContext } from 'react';
import TextField from '../../Components/TextField';
import { useIpMask } from '../../Hooks/useIpMask';
import FieldContainer from './FieldContainer';
import { useEditorField } from './useEditorField';
import { FieldNavigationContext } from './useFieldNavigation';

const MASK_FRAGMENT = '••';

export const URL_INPUT_PROPS = { inputMode: 'url', autoCapitalize: 'none' };

/** A TextField bound to the field `name`. onEdit(text, previousText) follows each change. */
function FormTextField({ name, width, isLast = false, onEdit, ...inputProps }) {
  const field = useEditorField(name);
  const fieldNavigation = useContext(FieldNavigationContext);
  const maskIps = useIpMask();

  function handleChangeText(text) {
    // An edit can arrive before the focus has replaced the masked text.
    if (text.includes(MASK_FRAGMENT) && maskIps(field.value) !== field.value) {
      return;
    }
    field.onChange(text);
    onEdit?.(text, field.value);
  }

  function handleBlur() {
    fieldNavigation.handleBlur(name);
    field.onBlur();
  }

  const returnKeyProps = isLast
    ? { enterKeyHint: 'done' }
    : {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => fieldNavigation.focusNextInput(name),
      };

  return (
    <FieldContainer name={name} width={width}>
      <TextField
        ref={input => fieldNavigation.registerInput(name, input)}
        value={field.value}
        error={field.error}
        autoComplete="off"
        onChangeText={handleChangeText}
        onFocus={() => fieldNavigation.handleFocus(name)}
        onBlur={handleBlur}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldContainer>
  );
}

export default FormTextField;
