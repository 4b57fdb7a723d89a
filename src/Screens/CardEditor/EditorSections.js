import { memo } from 'react';
import { supportsBalance } from '../../Utils/baseUrl';
import AppearanceSection from './AppearanceSection';
import CardPreview from './CardPreview';
import CheckSection from './CheckSection';
import CredentialsSection from './CredentialsSection';
import PlanSection from './PlanSection';

function EditorSections({ context }) {
  return (
    <>
      <CardPreview context={context} />
      <AppearanceSection />
      <PlanSection providerId={context.providerId} />
      {supportsBalance(context.providerKind) && (
        <CredentialsSection context={context} />
      )}
      <CheckSection />
    </>
  );
}

export default memo(EditorSections);
