import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';
import ConfirmDialog from '../../Components/ConfirmDialog';
import { useConfirmDialog } from '../../Hooks/useConfirmDialog';
import { useReorderCards } from '../../Hooks/useReorderCards';
import { spacing } from '../../theme';
import DashboardCard, { DRAG_DELAY_MS } from './DashboardCard';

// Fills a tablet's screen. The other cards mount after the first frame.
const INITIAL_CARD_COUNT = 10;

/** One group of cards that reorders by long-press and drag, or by accessibility action. */
function CardGroup({ cardIds, scrollRef, onDraggingChange }) {
  const { t } = useTranslation();
  const reorderCards = useReorderCards();
  const { showError, dialogProps } = useConfirmDialog();
  // The grid keeps the dropped order itself, so a failed save remounts it.
  const [failureCount, setFailureCount] = useState(0);
  const mountedIds = useDeferredValue(
    cardIds,
    cardIds.length > INITIAL_CARD_COUNT
      ? cardIds.slice(0, INITIAL_CARD_COUNT)
      : cardIds,
  );

  const saveOrder = useCallback(
    async orderedIds => {
      const { error } = await reorderCards(orderedIds);
      if (error) {
        setFailureCount(count => count + 1);
        showError({
          title: t('dashboard.reorderFailed'),
          message: t('common.saveFailed'),
        });
      }
    },
    [reorderCards, showError, t],
  );

  const renderCard = useCallback(
    ({ item: cardId }) => (
      <DashboardCard cardId={cardId} groupIds={cardIds} onReorder={saveOrder} />
    ),
    [cardIds, saveOrder],
  );

  function handleDragEnd({ data: orderedIds, fromIndex, toIndex }) {
    onDraggingChange(false);
    if (fromIndex !== toIndex) {
      saveOrder(orderedIds);
    }
  }

  return (
    <>
      <Sortable.Grid
        key={failureCount}
        data={mountedIds}
        renderItem={renderCard}
        columns={1}
        rowGap={spacing.md}
        scrollableRef={scrollRef}
        overDrag="vertical"
        dragActivationDelay={DRAG_DELAY_MS}
        enableActiveItemSnap={false}
        activeItemScale={1.05}
        inactiveItemOpacity={0.7}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => onDraggingChange(true)}
        onDragEnd={handleDragEnd}
      />
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

export default memo(CardGroup);
