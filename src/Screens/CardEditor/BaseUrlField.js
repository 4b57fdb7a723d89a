import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCheckEndpointUrl, isInsecureBaseUrl } from '../../Utils/baseUrl';
import { parseHttpUrl } from '../../Utils/url';
import FormTextField, { URL_INPUT_PROPS } from './FormTextField';
import FormToggle from './FormToggle';

const getOrigin = text => parseHttpUrl(text).url?.origin;

function BaseUrlField() {
  const { t } = useTranslation();
  const { clearErrors, getValues, setValue } = useFormContext();
  const isInsecure = useWatch({ name: 'baseUrl', compute: isInsecureBaseUrl });

  function handleEdit(baseUrl, previousBaseUrl) {
    if (!getValues('isEndpointCustom')) {
      setValue('endpointUrl', getCheckEndpointUrl(baseUrl), {
        shouldDirty: true,
      });
    }
    if (getOrigin(baseUrl) !== getOrigin(previousBaseUrl)) {
      // Consent to an unencrypted key holds for one origin only.
      setValue('allowsInsecureHttp', false, { shouldDirty: true });
      clearErrors('apiKey');
    }
  }

  return (
    <>
      <FormTextField
        name="baseUrl"
        label={t('editor.credentials.baseUrl')}
        placeholder="https://relay.example.com/v1"
        onEdit={handleEdit}
        {...URL_INPUT_PROPS}
      />
      {isInsecure && (
        <FormToggle
          name="allowsInsecureHttp"
          title={t('editor.credentials.allowHttp')}
          subtitle={t('editor.credentials.allowHttpWarning')}
        />
      )}
    </>
  );
}

export default BaseUrlField;
