import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../Components/Button';
import { useApiKeyTest } from '../../Hooks/useApiKeyTest';
import { spacing } from '../../theme';
import { toApiKey, toCredential } from '../../Utils/cardFormValues';
import ApiKeyTestResult from './ApiKeyTestResult';

/** The Test key button and its result. `children` follow the button in its row. */
function ApiKeyTest({ context, children }) {
  const { t } = useTranslation();
  const { setError, trigger } = useFormContext();
  const [apiKey, keyAction, baseUrl, allowsInsecureHttp] = useWatch({
    name: ['apiKey', 'keyAction', 'baseUrl', 'allowsInsecureHttp'],
  });
  const { cardId, providerKind } = context;
  const request = {
    cardId,
    providerKind,
    ...toCredential({ baseUrl, allowsInsecureHttp }),
    apiKey: toApiKey({ apiKey, keyAction, baseUrl }, context),
  };
  const { reading, isTesting, runTest } = useApiKeyTest(request);

  async function handlePress() {
    if (!(await trigger(['baseUrl', 'apiKey']))) {
      return;
    }
    if (request.apiKey === null) {
      setError('apiKey', { message: 'apiKey.empty' });
    } else {
      runTest();
    }
  }

  return (
    <View style={styles.row}>
      <Button
        isCompact
        variant="secondary"
        label={t('editor.test.button')}
        isBusy={isTesting}
        onPress={handlePress}
      />
      {children}
      {reading && (
        <ApiKeyTestResult reading={reading} providerKind={providerKind} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
});

export default ApiKeyTest;
