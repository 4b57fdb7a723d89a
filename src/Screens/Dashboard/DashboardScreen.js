import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCardGroups } from '../../Hooks/useCardGroups';
import { useCardLimit } from '../../Hooks/useCardLimit';
import { Route } from '../../Navigations/routes';
import { contentColumn, spacing } from '../../theme';
import AddButton, { ADD_BUTTON_CLEARANCE } from './AddButton';
import AllHiddenState from './AllHiddenState';
import CardGroup from './CardGroup';
import DashboardHeader from './DashboardHeader';
import DashboardRefreshControl from './DashboardRefreshControl';
import FirstServiceState from './FirstServiceState';
import StatusBanner from './StatusBanner';
import StorageBanner from './StorageBanner';

function DashboardScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const scrollRef = useAnimatedRef();
  const [isDragging, setIsDragging] = useState(false);
  const { cardCount, canAddCard } = useCardLimit();
  const { favoriteIds, otherIds } = useCardGroups();
  const hasCards = cardCount > 0;
  const hasVisibleCards = favoriteIds.length + otherIds.length > 0;
  // Android disables the pull gesture through `enabled`, iOS through `bounces`.
  const canPull = hasVisibleCards && !isDragging;

  function handleAdd() {
    if (canAddCard) {
      navigation.navigate(Route.ADD_SERVICE);
    } else {
      navigation.navigate(Route.PAYWALL, { nextRoute: Route.ADD_SERVICE });
    }
  }

  const groupProps = { scrollRef, onDraggingChange: setIsDragging };
  return (
    <View style={styles.screen}>
      <DashboardHeader />
      <Animated.ScrollView
        ref={scrollRef}
        bounces={canPull}
        contentContainerStyle={[
          styles.content,
          {
            paddingBottom:
              insets.bottom + (hasCards ? ADD_BUTTON_CLEARANCE : 0),
          },
        ]}
        refreshControl={<DashboardRefreshControl enabled={canPull} />}
      >
        <StorageBanner />
        {hasCards ? <StatusBanner /> : <FirstServiceState onAdd={handleAdd} />}
        {hasCards && !hasVisibleCards && <AllHiddenState />}
        {favoriteIds.length > 0 && (
          <CardGroup cardIds={favoriteIds} {...groupProps} />
        )}
        {otherIds.length > 0 && (
          <CardGroup cardIds={otherIds} {...groupProps} />
        )}
      </Animated.ScrollView>
      {hasCards && <AddButton onPress={handleAdd} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
  },
});

export default DashboardScreen;
