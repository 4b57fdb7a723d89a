import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FormField from '../../Components/FormField';
import Panel from '../../Components/Panel';
import SegmentedControl from '../../Components/SegmentedControl';
import { CHECK_METHODS } from '../../Constants/enums';
import { sizes } from '../../theme';
import { getCheckEndpointUrl } from '../../Utils/baseUrl';
import FieldContainer from './FieldContainer';
import FieldRow from './FieldRow';
import FormTextField, { URL_INPUT_PROPS } from './FormTextField';
import { useEditorField } from './useEditorField';

const METHOD_OPTIONS = CHECK_METHODS.map(value => ({ value, label: value }));

function CheckSection() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const method = useEditorField('method');

  function handleEndpointEdit(endpointUrl) {
    const defaultUrl = getCheckEndpointUrl(getValues('baseUrl'));
    setValue('isEndpointCustom', endpointUrl !== defaultUrl, {
      shouldDirty: true,
    });
  }

  return (
    <Panel icon="network-check" title={t('editor.check.title')}>
      <FormTextField
        name="endpointUrl"
        label={t('editor.check.endpointUrl')}
        placeholder={t('editor.optional')}
        hint={t('editor.check.endpointHint')}
        onEdit={handleEndpointEdit}
        {...URL_INPUT_PROPS}
      />
      <FieldRow>
        <FieldContainer name="method" width={124}>
          <FormField label={t('editor.check.method')}>
            <View style={styles.method}>
              <SegmentedControl
                label={t('editor.check.method')}
                options={METHOD_OPTIONS}
                value={method.value}
                onChange={method.onChange}
              />
            </View>
          </FormField>
        </FieldContainer>
        <FormTextField
          isLast
          name="timeout"
          width={120}
          label={t('editor.check.timeout')}
          inputMode="numeric"
        />
      </FieldRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  method: { minHeight: sizes.control, justifyContent: 'center' },
});

export default CheckSection;
