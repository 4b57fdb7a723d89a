import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Circle from '../../Components/Circle';
import Divider from '../../Components/Divider';
import { CHECK_TONES } from '../../Constants/checkTones';
import { useResultText } from '../../Hooks/useResultText';
import { useTheme } from '../../Hooks/useTheme';
import { spacing } from '../../theme';

const DOT_SIZE = 8;

function ResultList({ results }) {
  const { colors } = useTheme();
  const dotColors = { ...colors, warning: colors.warningGraphic };
  const getResultText = useResultText();

  return (
    <View style={styles.list}>
      {results.map(result => {
        const { outcome, duration, details } = getResultText(result);
        return (
          <Fragment key={result.id}>
            <Divider />
            <View accessible testID="check-result">
              <View style={styles.firstLine}>
                <View style={styles.outcome}>
                  <Circle
                    size={DOT_SIZE}
                    backgroundColor={dotColors[CHECK_TONES[result.outcome]]}
                  />
                  <AppText variant="label">{outcome}</AppText>
                </View>
                <AppText variant="label">{duration ?? '—'}</AppText>
              </View>
              <AppText
                variant="caption"
                color="textSecondary"
                style={styles.details}
              >
                {details}
              </AppText>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  outcome: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.md,
  },
  details: { marginLeft: DOT_SIZE + spacing.md },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default ResultList;
