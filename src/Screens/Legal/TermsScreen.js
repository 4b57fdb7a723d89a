import LegalDocument from './LegalDocument';

const SECTION_ICONS = {
  independence: 'link-off',
  accuracy: 'insights',
  subscription: 'workspace-premium',
  billing: 'storefront',
  warranty: 'gavel',
};

function TermsScreen() {
  return <LegalDocument textKey="legal.terms" sectionIcons={SECTION_ICONS} />;
}

export default TermsScreen;
