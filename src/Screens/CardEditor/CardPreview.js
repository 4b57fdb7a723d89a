import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ServiceCard from '../../Components/ServiceCard/ServiceCard';
import { useService } from '../../Hooks/useService';
import { isCredentialChanged, toCardDraft } from '../../Utils/cardFormValues';

/** The card as the Dashboard would show it after Save. */
function CardPreview({ context }) {
  const { t } = useTranslation();
  const { credential, snapshot, spendRecord } = useService(context.cardId);
  const draft = toCardDraft(useWatch(), context);

  return (
    <ServiceCard
      service={{
        card: { ...draft.card, name: draft.card.name || t('editor.unnamed') },
        plan: draft.plan,
        credential: { hasKey: draft.apiKey !== null },
        checkConfig: draft.checkConfig,
        ...(!isCredentialChanged(draft, credential) && {
          snapshot,
          spendRecord,
        }),
      }}
    />
  );
}

export default CardPreview;
