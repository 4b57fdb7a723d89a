import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { joinLabelParts } from '../Utils/text';
import AppText from './AppText';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Touchable from './Touchable';

/**
 * icon (a Material name) or leading (an element), then title, subtitle and
 * value, then trailing, which is a chevron by default when onPress is set.
 */
function ListRow({
  icon,
  leading = icon && <IconCircle icon={icon} />,
  title,
  subtitle,
  value,
  isValueStrong = false,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  style,
  ...touchableProps
}) {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.titles}>
          <AppText variant="label">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            variant={isValueStrong ? 'label' : 'body'}
            color={isValueStrong ? 'text' : 'textSecondary'}
          >
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={joinLabelParts([title, subtitle, value])}
      onPress={onPress}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  // Wrapping moves the value under the title when both exceed the row width.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { flexShrink: 1 },
});

export default ListRow;
