import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import {
  selectCard,
  selectCardCount,
  selectRemainingCardCount,
  selectSettings,
} from '../Redux/selectors';
import { importBackup } from '../Redux/thunks/backupThunks';
import { DEFAULT_SETTINGS } from '../Storage/defaultRecords';

const selectIsFreshInstall = state =>
  selectCardCount(state) === 0 &&
  shallowEqual(selectSettings(state), DEFAULT_SETTINGS);

/** Selects the first `maxCount` cards, and again when `maxCount` changes. */
function useCardSelection(cards, maxCount) {
  const [selection, setSelection] = useState(null);
  const selectedIds =
    selection?.maxCount === maxCount
      ? selection.ids
      : new Set(cards.slice(0, maxCount).map(card => card.id));

  function toggleCard(cardId) {
    const ids = new Set(selectedIds);
    if (!ids.delete(cardId)) {
      ids.add(cardId);
    }
    setSelection({ ids, maxCount });
  }

  return { selectedIds, toggleCard };
}

/** The choices for one parsed `backup`. `onImported` receives the added cards. */
export function useBackupImport(backup, onImported) {
  const dispatch = useDispatch();
  const store = useStore();
  const remainingCardCount = useSelector(selectRemainingCardCount);
  const existingCards = useSelector(
    state => backup.cards.filter(card => selectCard(state, card.id)),
    shallowEqual,
  );
  const newCards = useSelector(
    state => backup.cards.filter(card => !selectCard(state, card.id)),
    shallowEqual,
  );
  const selection = useCardSelection(newCards, remainingCardCount);
  const [includesSettings, setIncludesSettings] = useState(() =>
    selectIsFreshInstall(store.getState()),
  );
  const [importStatus, setImportStatus] = useState('idle');

  async function startImport() {
    const cards = newCards.filter(card => selection.selectedIds.has(card.id));
    const settings = includesSettings ? backup.settings : {};
    setImportStatus('importing');
    const { error } = await dispatch(importBackup({ cards, settings }));
    if (error) {
      setImportStatus('failed');
    } else {
      onImported(cards);
    }
  }

  return {
    ...selection,
    existingCards,
    newCards,
    remainingCardCount,
    includesSettings,
    setIncludesSettings,
    importStatus,
    startImport,
  };
}
