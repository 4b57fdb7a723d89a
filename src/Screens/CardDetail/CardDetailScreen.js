import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';
import { useService } from '../../Hooks/useService';
import { useSubscription } from '../../Hooks/useSubscription';
import { Route } from '../../Navigations/routes';
import { supportsBalance } from '../../Utils/baseUrl';
import { getCardPalette } from '../../Utils/color';
import BalancePanel from './Balance/BalancePanel';
import ConnectionPanel from './ConnectionPanel';
import Headline from './Headline';
import LatencyPanel from './Latency/LatencyPanel';
import LockedLatencyPanel from './Latency/LockedLatencyPanel';
import PlanPanel from './PlanPanel';

// Screen height divided by the text scale. Below it, the headline scrolls.
const MIN_HEIGHT_FOR_FIXED_HEADLINE = 560;

function CardDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { cardId } = route.params;
  const service = useService(cardId);
  const { isActive: isSubscriber } = useSubscription();
  const { height } = useSafeAreaFrame();
  const { card, plan, checkConfig, latestResult } = service;

  // The editor deletes the card while this screen is still mounted under it.
  if (!card) {
    return null;
  }

  const isHeadlineFixed =
    height / PixelRatio.getFontScale() >= MIN_HEIGHT_FOR_FIXED_HEADLINE;
  const canHaveResults = Boolean(checkConfig.endpointUrl || latestResult);
  const openEditor = focus =>
    navigation.navigate(Route.CARD_EDITOR, { cardId, focus });
  const planPanel = (
    <PlanPanel plan={plan} onAddPlan={() => openEditor('plan')} />
  );
  // A prepaid card has no plan, so its balance comes before the empty plan panel.
  const isPrepaid = !plan && supportsBalance(card.providerKind);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={card.name}
          palette={getCardPalette(card.colorHex)}
          action={{
            icon: 'edit',
            label: t('cardDetail.edit'),
            onPress: () => openEditor(),
          }}
        >
          {isHeadlineFixed && <Headline service={service} />}
        </ScreenHeader>
      }
    >
      {!isHeadlineFixed && <Headline service={service} isStandalone />}
      {!isPrepaid && planPanel}
      <BalancePanel
        service={service}
        onEditKey={() => openEditor('credentials')}
      />
      {isPrepaid && planPanel}
      {canHaveResults &&
        (isSubscriber ? <LatencyPanel card={card} /> : <LockedLatencyPanel />)}
      <ConnectionPanel
        service={service}
        onAddEndpoint={() => openEditor('check')}
      />
    </ScreenLayout>
  );
}

export default CardDetailScreen;
