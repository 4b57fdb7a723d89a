import { useTranslation } from 'react-i18next';
import Panel from '../../Components/Panel';
import { ProviderKind } from '../../Constants/enums';
import ApiKeyField from './ApiKeyField';
import BaseUrlField from './BaseUrlField';
import FormTextField from './FormTextField';

function CredentialsSection({ context }) {
  const { t } = useTranslation();
  return (
    <Panel icon="key" title={t('editor.credentials.title')}>
      {context.providerKind === ProviderKind.RELAY && <BaseUrlField />}
      <ApiKeyField context={context} />
      <FormTextField
        name="threshold"
        label={t('editor.credentials.threshold')}
        placeholder={t('editor.optional')}
        hint={t('editor.credentials.thresholdHint')}
        inputMode="decimal"
      />
    </Panel>
  );
}

export default CredentialsSection;
