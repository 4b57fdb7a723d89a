import { useDeferredValue } from 'react';
import { ActivityIndicator } from 'react-native';
import { useCardActivity } from '../../Hooks/useCardActivity';
import Circle from '../Circle';
import ServiceIcon from '../ServiceIcon';

/** The card's icon, or a spinner while one of its requests runs. */
function CardIcon({ card, palette }) {
  const { isRefreshing, isChecking } = useCardActivity(card.id);
  // Deferred like the rest of the card, so that both change in one commit.
  const isBusy = useDeferredValue(isRefreshing || isChecking);
  return (
    <Circle backgroundColor={palette.overlay}>
      {isBusy ? (
        <ActivityIndicator color={palette.text} />
      ) : (
        <ServiceIcon iconKey={card.iconKey} color={palette.text} />
      )}
    </Circle>
  );
}

export default CardIcon;
