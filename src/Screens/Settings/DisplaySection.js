import { useTranslation } from 'react-i18next';
import ListSection from '../../Components/ListSection';
import ToggleRow from '../../Components/ToggleRow';
import { APPEARANCES, LANGUAGES } from '../../Constants/enums';
import { useSettings } from '../../Hooks/useSettings';
import ChoiceRow from './ChoiceRow';
import ExchangeRatesRow from './ExchangeRatesRow';
import HomeCurrencyRow from './HomeCurrencyRow';

function DisplaySection({ onSaveResult }) {
  const { t } = useTranslation();
  const { settings, saveSettings } = useSettings();
  const saveChanges = changes => saveSettings(changes).then(onSaveResult);
  const createOptions = (values, labelsKey) =>
    values.map(value => ({ value, label: t(`${labelsKey}.${value}`) }));

  return (
    <ListSection title={t('settings.display')}>
      <ToggleRow
        icon="visibility-off"
        title={t('settings.hideIps')}
        subtitle={t('settings.hideIpsDetail')}
        isOn={settings.hideIps}
        onChange={hideIps => saveChanges({ hideIps })}
      />
      <HomeCurrencyRow
        onSelect={homeCurrency => saveChanges({ homeCurrency })}
      />
      <ExchangeRatesRow />
      <ChoiceRow
        icon="dark-mode"
        title={t('settings.appearance')}
        options={createOptions(APPEARANCES, 'settings.appearances')}
        value={settings.appearance}
        onSelect={appearance => saveChanges({ appearance })}
      />
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={createOptions(LANGUAGES, 'settings.languages')}
        value={settings.language}
        onSelect={language => saveChanges({ language })}
      />
    </ListSection>
  );
}

export default DisplaySection;
