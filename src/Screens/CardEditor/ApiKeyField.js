import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../Components/Button';
import { isKeyOriginChanged, KeyAction } from '../../Utils/cardFormSchema';
import ApiKeyInput from './ApiKeyInput';
import ApiKeyTest from './ApiKeyTest';
import SavedApiKey from './SavedApiKey';

/** The action that each state offers beside Test key. */
const STATE_ACTIONS = {
  replacing: KeyAction.KEEP,
  removing: KeyAction.KEEP,
  originChanged: KeyAction.REMOVE,
};

function getKeyState([apiKey, keyAction, baseUrl], context) {
  if (context.savedKeyOrigin === null) {
    return 'new';
  }
  if (keyAction === KeyAction.REMOVE) {
    return 'removing';
  }
  if (isKeyOriginChanged(baseUrl, context)) {
    return 'originChanged';
  }
  return keyAction === KeyAction.KEEP && apiKey === '' ? 'saved' : 'replacing';
}

/** The key input or the saved key, and the actions on it. */
function ApiKeyField({ context }) {
  const { t } = useTranslation();
  const { clearErrors, setValue } = useFormContext();
  const values = useWatch({ name: ['apiKey', 'keyAction', 'baseUrl'] });
  const keyState = getKeyState(values, context);

  function applyAction(keyAction) {
    setValue('keyAction', keyAction, { shouldDirty: true });
    setValue('apiKey', '', { shouldDirty: true });
    clearErrors('apiKey');
  }

  const hint = t(`editor.credentials.keyStates.${keyState}`);
  const stateAction = STATE_ACTIONS[keyState];
  return (
    <>
      {keyState === 'saved' ? (
        <SavedApiKey
          hint={hint}
          onReplace={() => applyAction(KeyAction.REPLACE)}
          onRemove={() => applyAction(KeyAction.REMOVE)}
        />
      ) : (
        <ApiKeyInput hint={hint} />
      )}
      <ApiKeyTest context={context}>
        {stateAction && (
          <Button
            isCompact
            variant={
              stateAction === KeyAction.REMOVE ? 'destructiveText' : 'text'
            }
            label={t(`editor.credentials.keyActions.${stateAction}`)}
            onPress={() => applyAction(stateAction)}
          />
        )}
      </ApiKeyTest>
    </>
  );
}

export default ApiKeyField;
