import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Circle from '../../Components/Circle';
import Divider from '../../Components/Divider';
import { CHECK_TONES } from '../../Constants/checkTones';
import { useResultText } from '../../Hooks/useResultText';
import { useTheme } from '../../Hooks/useTheme';
import { spacing } from '../../theme';

function ResultList({ results }) {
  const { colors } = useTheme();
  const getResultText = useResultText();

  return (
    <View style={styles.list}>
      {results.map(result => {
        const { outcome, duration, details } = getResultText(result);
        return (
          <Fragment key={result.id}>
            <Divider />
            <View accessible testID="check-result" style={styles.row}>
              <Circle
                size={8}
                backgroundColor={colors[CHECK_TONES[result.outcome]]}
              />
              <View style={styles.lines}>
                <View style={styles.firstLine}>
                  <AppText variant="label">{outcome}</AppText>
                  <AppText variant="label">{duration ?? '—'}</AppText>
                </View>
                <AppText variant="caption" color="textSecondary">
                  {details}
                </AppText>
              </View>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default ResultList;
