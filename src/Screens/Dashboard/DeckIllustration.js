import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Circle from '../../Components/Circle';
import GradientFill from '../../Components/GradientFill';
import Icon from '../../Components/Icon';
import ProgressBar from '../../Components/ProgressBar';
import { CARD_COLORS } from '../../Constants/cardStyles';
import { useThemedStyles } from '../../Hooks/useTheme';
import { radius, spacing } from '../../theme';
import { getCardPalette } from '../../Utils/color';

const DECK_WIDTH = 300;
const DECK_HEIGHT = 250;
const SHORT_SCREEN_HEIGHT = 700;
const SHORT_SCREEN_SCALE = 0.55;

const [BLUE, PURPLE, , RUST] = CARD_COLORS;
const CARDS = [
  { icon: 'event', colorHex: RUST, top: 16, left: 6, rotate: '-10deg' },
  { icon: 'hub', colorHex: PURPLE, top: 50, left: 78, rotate: '7deg' },
  {
    icon: 'account-balance-wallet',
    colorHex: BLUE,
    top: 114,
    left: 38,
    rotate: '-2deg',
  },
];

function MiniatureCard({ icon, colorHex, top, left, rotate }) {
  const styles = useThemedStyles(createStyles);
  const palette = getCardPalette(colorHex);
  const barColor = { backgroundColor: palette.text };

  return (
    <View style={[styles.card, { top, left, transform: [{ rotate }] }]}>
      <GradientFill colors={palette.gradient} cornerStyle={styles.corners} />
      <View style={styles.cardHeader}>
        <Circle backgroundColor={palette.overlay}>
          <Icon name={icon} size={20} color={palette.text} />
        </Circle>
        <View style={[styles.nameBar, barColor]} />
      </View>
      <View style={[styles.amountBar, barColor]} />
      <ProgressBar
        fraction={0.6}
        color={palette.text}
        trackColor={palette.overlay}
      />
    </View>
  );
}

/** Shrinks on short screens so that the button below stays in view. */
function DeckIllustration() {
  const { height } = useSafeAreaFrame();
  const scale = height < SHORT_SCREEN_HEIGHT ? SHORT_SCREEN_SCALE : 1;

  return (
    <View
      aria-hidden
      style={{
        width: DECK_WIDTH,
        height: DECK_HEIGHT,
        marginVertical: (DECK_HEIGHT * (scale - 1)) / 2,
        transform: [{ scale }],
      }}
    >
      {CARDS.map(card => (
        <MiniatureCard key={card.icon} {...card} />
      ))}
    </View>
  );
}

const createStyles = ({ shadows }) =>
  StyleSheet.create({
    card: {
      position: 'absolute',
      width: 216,
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.panel,
      boxShadow: shadows.floating,
    },
    corners: { borderRadius: radius.panel },
    cardHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    nameBar: {
      width: 80,
      height: 10,
      borderRadius: radius.pill,
      opacity: 0.55,
    },
    amountBar: {
      width: 100,
      height: 16,
      borderRadius: radius.pill,
      opacity: 0.9,
    },
  });

export default DeckIllustration;
