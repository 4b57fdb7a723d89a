import { useTranslation } from 'react-i18next';
import Panel from '../../Components/Panel';
import { ProviderKind } from '../../Constants/enums';
import ApiKeyField from './ApiKeyField';
import ApiKeyTest from './ApiKeyTest';
import BaseUrlField from './BaseUrlField';
import FieldContainer from './FieldContainer';
import FormTextField from './FormTextField';

function CredentialsSection({ context }) {
  const { t } = useTranslation();
  return (
    <FieldContainer name="credentials">
      <Panel icon="key" title={t('editor.credentials.title')}>
        {context.providerKind === ProviderKind.RELAY && <BaseUrlField />}
        <ApiKeyField context={context} />
        <ApiKeyTest context={context} />
        <FormTextField
          name="threshold"
          label={t('editor.credentials.threshold')}
          placeholder={t('editor.optional')}
          hint={t('editor.credentials.thresholdHint')}
          inputMode="decimal"
        />
      </Panel>
    </FieldContainer>
  );
}

export default CredentialsSection;
