import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../Hooks/useTheme';
import { sizes, spacing } from '../theme';
import AppText from './AppText';
import HeaderSurface from './HeaderSurface';
import IconButton from './IconButton';

/**
 * Back button, title and an optional action ({ icon, label, onPress }).
 * palette defaults to the theme's blue; children appear under the title.
 */
function ScreenHeader({ title, action, palette: customPalette, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { headerPalette } = useTheme();
  const palette = customPalette ?? headerPalette;
  const buttonColors = {
    color: palette.text,
    backgroundColor: palette.overlay,
  };

  return (
    <HeaderSurface palette={palette} isRounded={Boolean(children)}>
      <View style={styles.titleRow}>
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          {...buttonColors}
        />
        <AppText
          role="heading"
          variant="heading"
          color={palette.text}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
        {action ? (
          <IconButton {...action} {...buttonColors} />
        ) : (
          <View style={styles.actionSpacer} />
        )}
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  actionSpacer: { width: sizes.touchTarget },
});

export default ScreenHeader;
