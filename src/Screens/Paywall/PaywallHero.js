import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import AppText from '../../Components/AppText';
import Circle from '../../Components/Circle';
import GradientFill from '../../Components/GradientFill';
import Icon from '../../Components/Icon';
import { FREE_CARD_LIMIT } from '../../Constants/limits';
import { useCardLimit } from '../../Hooks/useCardLimit';
import { useTheme } from '../../Hooks/useTheme';
import { spacing } from '../../theme';

const SHORT_SCREEN_HEIGHT = 740;
const RING_ALPHA_HEX = '1F';

function Emblem() {
  const { colors, headerPalette } = useTheme();
  const size = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT ? 72 : 124;
  const ringColor = `${colors.primary}${RING_ALPHA_HEX}`;

  return (
    <Circle size={size} backgroundColor={ringColor}>
      <Circle size={size * 0.8} backgroundColor={ringColor}>
        <Circle size={size * 0.6}>
          <GradientFill colors={headerPalette.gradient} />
          <View>
            <Icon
              name="workspace-premium"
              size={size * 0.32}
              color={headerPalette.text}
            />
          </View>
        </Circle>
      </Circle>
    </Circle>
  );
}

function PaywallHero({ isAddingCard }) {
  const { t } = useTranslation();
  const { cardCount } = useCardLimit();
  const limitKey = cardCount > FREE_CARD_LIMIT ? 'overLimit' : 'atLimit';

  return (
    <View style={styles.hero}>
      <Emblem />
      <AppText role="heading" variant="display" isCentered style={styles.title}>
        {t('paywall.title')}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {t(`paywall.subtitles.${isAddingCard ? limitKey : 'general'}`, {
          cardCount,
          cardLimit: FREE_CARD_LIMIT,
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.xs },
});

export default PaywallHero;
