import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Panel from '../../Components/Panel';
import ColorField from './ColorField';
import FieldRow from './FieldRow';
import FormTextField from './FormTextField';
import FormToggle from './FormToggle';
import IconField from './IconField';

function AppearanceSection() {
  const { t } = useTranslation();
  return (
    <Panel icon="palette" title={t('editor.appearance.title')}>
      <FieldRow>
        <FormTextField
          name="name"
          width={160}
          label={t('editor.appearance.name')}
          autoCapitalize="words"
        />
        <IconField />
      </FieldRow>
      <ColorField />
      <View>
        <FormToggle name="isFavorite" title={t('common.favorite')} />
        <FormToggle name="isVisible" title={t('editor.appearance.visible')} />
      </View>
    </Panel>
  );
}

export default AppearanceSection;
