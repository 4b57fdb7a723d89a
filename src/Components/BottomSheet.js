import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, useThemedStyles } from '../Hooks/useTheme';
import { contentColumn, radius, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import ModalLayer from './ModalLayer';

/** isTall fixes the height, so that a sheet with search does not resize while filtering. */
function BottomSheet({ title, isTall = false, children, ...layerProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer {...layerProps}>
      <View
        style={[
          styles.sheet,
          isTall && styles.tall,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="text"
            backgroundColor={colors.inset}
            label={t('common.close')}
            onPress={layerProps.onClose}
          />
        </View>
        {children}
      </View>
    </ModalLayer>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    sheet: {
      ...contentColumn,
      flexShrink: 1,
      gap: spacing.md,
      paddingTop: spacing.lg,
      borderTopLeftRadius: radius.panel,
      borderTopRightRadius: radius.panel,
      backgroundColor: colors.surface,
    },
    tall: { height: 640 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
      paddingLeft: spacing.xs,
    },
  });

export default BottomSheet;
