import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Divider from './Divider';
import Panel from './Panel';
import SectionTitle from './SectionTitle';

/** A titled panel that separates its direct children with dividers. */
function ListSection({ title, children }) {
  return (
    <View style={styles.section}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Panel style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  rows: { paddingVertical: spacing.xs, gap: 0 },
});

export default ListSection;
