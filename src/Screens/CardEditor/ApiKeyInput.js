import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import IconButton from '../../Components/IconButton';
import { useDependencies } from '../../Hooks/useDependencies';
import { cleanPastedText } from '../../Utils/pastedText';
import FormTextField from './FormTextField';

function ApiKeyInput({ hint }) {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const { setError, setValue } = useFormContext();
  const [isRevealed, setIsRevealed] = useState(false);

  async function pasteKey() {
    const text = cleanPastedText(await clipboard.getString());
    if (text === '') {
      setError('apiKey', { message: 'apiKey.clipboard_empty' });
    } else {
      setValue('apiKey', text, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormTextField
      name="apiKey"
      label={t('editor.credentials.apiKey')}
      placeholder="sk-…"
      hint={hint}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      spellCheck={false}
      trailing={
        <>
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={t(
              isRevealed
                ? 'editor.credentials.hideKey'
                : 'editor.credentials.showKey',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          <IconButton
            icon="content-paste"
            label={t('editor.credentials.pasteKey')}
            onPress={pasteKey}
          />
        </>
      }
    />
  );
}

export default ApiKeyInput;
