import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import licenses from '../../assets/licenses.json';
import AppText from '../../Components/AppText';
import BottomSheet from '../../Components/BottomSheet';
import Divider from '../../Components/Divider';
import ListRow from '../../Components/ListRow';
import ScreenHeader from '../../Components/ScreenHeader';
import { useThemedStyles } from '../../Hooks/useTheme';
import { contentColumn, spacing } from '../../theme';

function LicensesScreen() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  // Separate from isSheetVisible, so that the text stays while the sheet closes.
  const [selected, setSelected] = useState(licenses.components[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openLicense(component) {
    setSelected(component);
    setIsSheetVisible(true);
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('legal.licenses.title')} />
      <FlatList
        data={licenses.components}
        keyExtractor={component => component.name}
        initialNumToRender={15}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.introduction}>
            {t('legal.licenses.introduction')}
          </AppText>
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item: component }) => (
          <ListRow
            title={component.name}
            subtitle={component.license}
            onPress={() => openLicense(component)}
          />
        )}
      />
      <BottomSheet
        isTall
        title={selected.name}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <ScrollView contentContainerStyle={styles.licenseText}>
          {selected.notice !== '' && (
            <AppText variant="label">{selected.notice}</AppText>
          )}
          <AppText color="textSecondary">
            {licenses.texts[selected.textIndex]}
          </AppText>
        </ScrollView>
      </BottomSheet>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    list: { ...contentColumn, paddingHorizontal: spacing.xl },
    introduction: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
    licenseText: { gap: spacing.md, paddingHorizontal: spacing.xs },
  });

export default LicensesScreen;
