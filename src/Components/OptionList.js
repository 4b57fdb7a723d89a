import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useThemedStyles } from '../Hooks/useTheme';
import { radius, sizes, spacing } from '../theme';
import { matchesQuery } from '../Utils/search';
import AppText from './AppText';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchField from './SearchField';

/** Radio rows for options of { value, label, detail }; searchLabel adds a search field. */
function OptionList({ options, value, searchLabel, onSelect }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label, detail = '' }) =>
    matchesQuery(`${label} ${detail}`, query),
  );

  function renderOption({ item: option }) {
    const isSelected = option.value === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.detail}
        trailing={isSelected && <Icon name="check" color="primary" />}
        onPress={() => onSelect(option.value)}
        style={[styles.option, isSelected && styles.selected]}
      />
    );
  }

  return (
    <>
      {searchLabel && (
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered style={styles.empty}>
            {t('common.noMatches')}
          </AppText>
        }
      />
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    option: {
      minHeight: sizes.control,
      paddingHorizontal: spacing.md,
      borderRadius: radius.tile,
    },
    selected: { backgroundColor: colors.primaryTint },
    empty: { paddingVertical: spacing.xxl },
  });

export default OptionList;
