import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectKeyOrigin } from '../Redux/savedApiKey';
import { refreshBalance } from '../Redux/thunks/balanceThunks';
import { deleteCard, saveCard } from '../Redux/thunks/cardThunks';
import { cardFormSchema } from '../Utils/cardFormSchema';
import {
  createBlankService,
  isCredentialChanged,
  toCardDraft,
  toFormValues,
} from '../Utils/cardFormValues';
import { createFormResolver } from '../Utils/formResolver';
import { findProvider } from '../Utils/providerCatalog';
import { useService } from './useService';
import { useSettings } from './useSettings';

const resolver = createFormResolver(cardFormSchema);

/**
 * The Card Editor's form for the card `cardId`, or for a new card of
 * `providerId`. `context` holds the card's read-only fields.
 */
export function useCardForm({ cardId = null, providerId, name }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { settings } = useSettings();
  const savedService = useService(cardId);
  const savedKeyOrigin = useSelector(state => selectKeyOrigin(state, cardId));
  // Kept from the first render, so that it exists after the card is deleted.
  const [initialService] = useState(() =>
    cardId ? savedService : createBlankService(findProvider(providerId), name),
  );

  const { card } = initialService;
  const context = useMemo(
    () => ({
      cardId,
      providerKind: card.providerKind,
      providerId: card.providerId,
      savedKeyOrigin,
    }),
    [card, cardId, savedKeyOrigin],
  );
  const form = useForm({
    defaultValues: toFormValues(
      initialService,
      settings.homeCurrency ?? t('editor.plan.defaultCurrency'),
    ),
    resolver,
    context,
    mode: 'onTouched',
    shouldFocusError: false,
  });

  async function saveValues(values) {
    const draft = toCardDraft(values, context);
    const outcome = await dispatch(saveCard(draft));
    if (outcome.error === 'key_not_stored') {
      // The refresh finds no usable key, so the card asks for one.
      dispatch(refreshBalance(cardId));
    }
    if (!outcome.error && isCredentialChanged(draft, savedService.credential)) {
      dispatch(refreshBalance(outcome.cardId));
    }
    return outcome;
  }

  return {
    form,
    context,
    savedName: card.name,
    saveValues,
    deleteSavedCard: () => dispatch(deleteCard(cardId)),
  };
}
