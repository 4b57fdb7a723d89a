import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Footnote from '../../Components/Footnote';
import ListRow from '../../Components/ListRow';
import ListSection from '../../Components/ListSection';
import { Route } from '../../Navigations/routes';
import { APP_VERSION } from './appVersion';

const LEGAL_PAGES = [
  { icon: 'lock', titleKey: 'legal.privacy.title', route: Route.PRIVACY },
  { icon: 'description', titleKey: 'legal.terms.title', route: Route.TERMS },
  { icon: 'code', titleKey: 'legal.licenses.title', route: Route.LICENSES },
];

function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <ListSection title={t('settings.about')}>
        {LEGAL_PAGES.map(({ icon, titleKey, route }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <ListRow
          icon="info"
          title={t('settings.version')}
          value={APP_VERSION}
        />
      </ListSection>
      <Footnote>{t('settings.disclaimer')}</Footnote>
    </>
  );
}

export default AboutSection;
