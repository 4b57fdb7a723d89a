import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../Components/ListRow';
import ListSection from '../../Components/ListSection';
import Notice from '../../Components/Notice';
import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';
import SearchField from '../../Components/SearchField';
import ServiceAvatar from '../../Components/ServiceAvatar';
import { ProviderKind } from '../../Constants/enums';
import { Route } from '../../Navigations/routes';
import { supportsBalance } from '../../Utils/baseUrl';
import { findRelayName, searchProviders } from '../../Utils/providerSearch';
import ProviderGrid from './ProviderGrid';

function AddServiceScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const providers = searchProviders(query);
  const balanceProviders = providers.filter(({ kind }) =>
    supportsBalance(kind),
  );
  const planProviders = providers.filter(
    ({ kind }) => kind === ProviderKind.CHECK_ONLY,
  );
  const hasMatches = providers.length > 0;
  const relayName = findRelayName(query);

  function openEditor(providerId, name) {
    navigation.navigate(Route.CARD_EDITOR, { providerId, name });
  }

  function renderBalanceRow({ id, kind, name, iconKey, colorHex }) {
    const isNamedRelay = kind === ProviderKind.RELAY && relayName;
    return (
      <ListRow
        key={id}
        leading={<ServiceAvatar iconKey={iconKey} colorHex={colorHex} />}
        title={name ?? t('addService.relayTitle')}
        subtitle={
          isNamedRelay
            ? t('addService.namedRelaySubtitle', { name: relayName })
            : t(`addService.subtitles.${id}`)
        }
        onPress={() =>
          openEditor(id, name ?? relayName ?? t('addService.defaultRelayName'))
        }
      />
    );
  }

  const customSection = (
    <ListSection>
      <ListRow
        icon="tune"
        title={t('addService.customTitle')}
        subtitle={
          hasMatches
            ? t('addService.subtitles.custom')
            : t('addService.namedCustomSubtitle', { name: query })
        }
        onPress={() => openEditor('custom', hasMatches ? '' : query)}
      />
    </ListSection>
  );

  return (
    <ScreenLayout header={<ScreenHeader title={t('addService.title')} />}>
      <SearchField
        label={t('addService.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!hasMatches && (
        <Notice icon="search-off" message={t('addService.noMatches')} />
      )}
      {balanceProviders.length > 0 && (
        <ListSection title={t('addService.balanceSection')}>
          {balanceProviders.map(renderBalanceRow)}
        </ListSection>
      )}
      {query === '' && customSection}
      {planProviders.length > 0 && (
        <ProviderGrid
          title={t('addService.planSection')}
          providers={planProviders}
          onSelect={openEditor}
        />
      )}
      {query !== '' && customSection}
    </ScreenLayout>
  );
}

export default AddServiceScreen;
