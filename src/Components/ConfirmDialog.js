import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../Hooks/useTheme';
import { radius, spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';
import ModalLayer from './ModalLayer';

/** The app's only dialog. Its props come from useConfirmDialog. */
function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isVisible,
  onAnswer,
  onHidden,
}) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <ModalLayer
      isCentered
      isVisible={isVisible}
      onClose={() => onAnswer(false)}
      onHidden={onHidden}
    >
      <View role="alertdialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.text}>
          {icon && (
            <IconCircle
              icon={icon}
              size={52}
              tone={isDestructive ? 'error' : 'primary'}
            />
          )}
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            isCompact
            variant="secondary"
            label={
              cancelLabel ?? t(confirmLabel ? 'common.cancel' : 'common.ok')
            }
            onPress={() => onAnswer(false)}
            style={styles.button}
          />
          {confirmLabel && (
            <Button
              isCompact
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.button}
            />
          )}
        </View>
      </View>
    </ModalLayer>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    dialog: {
      width: '100%',
      maxWidth: 400,
      flexShrink: 1,
      alignSelf: 'center',
      gap: spacing.xl,
      padding: spacing.xl,
      borderRadius: radius.panel,
      backgroundColor: colors.surface,
    },
    text: { alignItems: 'center', gap: spacing.sm },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, minWidth: '45%' },
  });

export default ConfirmDialog;
