import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import ServiceCard from '../../Components/ServiceCard/ServiceCard';
import { useService } from '../../Hooks/useService';
import { Route } from '../../Navigations/routes';

export const DRAG_DELAY_MS = 350;

const MOVE_OFFSETS = { moveUp: -1, moveDown: 1 };

// A long press starts a drag; handling it keeps the release from counting as a tap.
const ignoreLongPress = () => {};

function MovableCard({ cardId, service, groupIds, onReorder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const index = groupIds.indexOf(cardId);

  const moveActions = Object.keys(MOVE_OFFSETS)
    .filter(name => groupIds[index + MOVE_OFFSETS[name]] !== undefined)
    .map(name => ({ name, label: t(`dashboard.${name}`) }));

  function handleMoveAction({ nativeEvent }) {
    const newIndex = index + MOVE_OFFSETS[nativeEvent.actionName];
    const orderedIds = groupIds.filter(id => id !== cardId);
    orderedIds.splice(newIndex, 0, cardId);
    onReorder(orderedIds);
    AccessibilityInfo.announceForAccessibility(
      t('dashboard.moved', { position: newIndex + 1, total: groupIds.length }),
    );
  }

  // The grid unmounts an item one render after its card is deleted.
  if (!service.card) {
    return null;
  }
  return (
    <ServiceCard
      service={service}
      onPress={() => navigation.navigate(Route.CARD_DETAIL, { cardId })}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={ignoreLongPress}
      accessibilityActions={moveActions}
      onAccessibilityAction={handleMoveAction}
    />
  );
}

const MemoizedMovableCard = memo(MovableCard);

function DashboardCard(props) {
  // A deferred render yields to network events. An urgent one would delay them,
  // and the delay would count in the times of other cards' checks.
  const service = useDeferredValue(useService(props.cardId));
  return <MemoizedMovableCard {...props} service={service} />;
}

export default memo(DashboardCard);
