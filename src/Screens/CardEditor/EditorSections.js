import { memo } from 'react';
import { supportsBalance } from '../../Utils/baseUrl';
import AppearanceSection from './AppearanceSection';
import CardPreview from './CardPreview';
import CheckSection from './CheckSection';
import CredentialsSection from './CredentialsSection';
import FieldContainer from './FieldContainer';
import PlanSection from './PlanSection';

function EditorSections({ context }) {
  return (
    <>
      <CardPreview context={context} />
      <AppearanceSection />
      <FieldContainer name="plan">
        <PlanSection providerId={context.providerId} />
      </FieldContainer>
      {supportsBalance(context.providerKind) && (
        <FieldContainer name="credentials">
          <CredentialsSection context={context} />
        </FieldContainer>
      )}
      <FieldContainer name="check">
        <CheckSection />
      </FieldContainer>
    </>
  );
}

export default memo(EditorSections);
