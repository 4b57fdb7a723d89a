import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../Components/Notice';
import SearchField from '../../Components/SearchField';
import ServiceIcon from '../../Components/ServiceIcon';
import { ICON_KEYS } from '../../Constants/cardStyles';
import { LOGO_ICON_PREFIX, PROVIDERS } from '../../Constants/providers';
import { useTheme } from '../../Hooks/useTheme';
import { matchesProvider } from '../../Utils/providerSearch';
import { matchesQuery } from '../../Utils/search';
import ChoiceGrid from './ChoiceGrid';

function findLogoProvider(iconKey) {
  return PROVIDERS.find(({ id }) => iconKey === LOGO_ICON_PREFIX + id);
}

export function getIconLabel(iconKey, t) {
  return findLogoProvider(iconKey)?.name ?? t(`editor.icons.${iconKey}`);
}

function matchesIcon({ value, label }, query) {
  const provider = findLogoProvider(value);
  return provider
    ? matchesProvider(provider, query)
    : matchesQuery(`${label} ${value}`, query);
}

function IconGrid({ value, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const options = ICON_KEYS.map(iconKey => ({
    value: iconKey,
    label: getIconLabel(iconKey, t),
  })).filter(option => matchesIcon(option, query));

  return (
    <>
      <SearchField
        label={t('editor.appearance.searchIcons')}
        value={query}
        onChangeText={setQuery}
      />
      {options.length === 0 && (
        <Notice icon="search-off" message={t('common.noMatches')} />
      )}
      <ChoiceGrid
        options={options}
        value={value}
        columnCount={6}
        renderOption={(iconKey, colorToken) => (
          <ServiceIcon iconKey={iconKey} size={26} color={colors[colorToken]} />
        )}
        onSelect={onSelect}
      />
    </>
  );
}

export default IconGrid;
