import LegalDocument from './LegalDocument';

const SECTION_ICONS = {
  storage: 'smartphone',
  keys: 'key',
  network: 'public',
  purchases: 'storefront',
  device: 'ios-share',
};

function PrivacyScreen() {
  return <LegalDocument textKey="legal.privacy" sectionIcons={SECTION_ICONS} />;
}

export default PrivacyScreen;
