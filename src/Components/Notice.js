import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../Hooks/useAnnouncement';
import { useTheme } from '../Hooks/useTheme';
import { radius, sizes, spacing, TONES } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const DEFAULT_ICONS = {
  neutral: 'info-outline',
  primary: 'info-outline',
  success: 'check-circle',
  warning: 'warning-amber',
  error: 'error-outline',
};

/** A tinted message with an optional bold title, announced when it appears. */
function Notice({
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  onPress,
  actionIcon = 'chevron-right',
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const fullText = title ? `${title} ${message}` : message;
  useAnnouncement(fullText);

  // The neutral tint is too close to the screen background to show an edge.
  const borderColor = colors[tone === 'neutral' ? 'border' : background];
  const style = [
    styles.notice,
    { backgroundColor: colors[background], borderColor },
  ];
  const content = (
    <>
      <Icon name={icon} size={20} color={foreground} />
      <AppText color={foreground} style={styles.text}>
        {title && (
          <AppText variant="label" color={foreground}>
            {`${title} `}
          </AppText>
        )}
        {message}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable label={fullText} onPress={onPress} style={style}>
      {content}
      <Icon name={actionIcon} size={20} color={foreground} />
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  text: { flex: 1 },
});

export default Notice;
