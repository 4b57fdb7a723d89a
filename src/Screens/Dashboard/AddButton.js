import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../Components/Icon';
import Touchable from '../../Components/Touchable';
import { useThemedStyles } from '../../Hooks/useTheme';
import { contentColumn, radius, spacing } from '../../theme';

const BUTTON_SIZE = 60;

/** The bottom padding that lets the last card scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + spacing.xxl;

function AddButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.anchor, { bottom: Math.max(insets.bottom, spacing.lg) }]}
    >
      <Touchable
        label={t('dashboard.addService')}
        onPress={onPress}
        style={styles.button}
      >
        <Icon name="add" size={28} color="onAccent" />
      </Touchable>
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    anchor: {
      ...contentColumn,
      position: 'absolute',
      alignItems: 'flex-end',
      pointerEvents: 'box-none',
    },
    button: {
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      marginRight: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
      boxShadow: shadows.floating,
    },
  });

export default AddButton;
