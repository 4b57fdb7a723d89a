import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../Components/Button';
import FormField from '../../Components/FormField';
import Notice from '../../Components/Notice';
import { spacing } from '../../theme';
import { isKeyOriginChanged, KeyAction } from '../../Utils/cardFormSchema';
import ApiKeyInput from './ApiKeyInput';

/** The buttons that each state offers for the saved key. */
const STATE_ACTIONS = {
  new: [],
  saved: [KeyAction.REPLACE, KeyAction.REMOVE],
  replacing: [KeyAction.KEEP],
  removing: [KeyAction.KEEP],
  originChanged: [KeyAction.REMOVE],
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

/** The key input, or the state of the saved key, which is never read back. */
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

  const message = t(`editor.credentials.keyStates.${keyState}`);
  return (
    <>
      {keyState === 'saved' ? (
        <FormField label={t('editor.credentials.apiKey')}>
          <Notice icon="lock" message={message} />
        </FormField>
      ) : (
        <ApiKeyInput hint={message} />
      )}
      {keyState !== 'new' && (
        <View style={styles.actions}>
          {STATE_ACTIONS[keyState].map(keyAction => (
            <Button
              key={keyAction}
              isCompact
              variant={
                keyAction === KeyAction.REMOVE ? 'destructive' : 'secondary'
              }
              label={t(`editor.credentials.keyActions.${keyAction}`)}
              onPress={() => applyAction(keyAction)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default ApiKeyField;
