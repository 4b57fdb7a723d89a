import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

/** A caption under a ListSection, aligned with its title. */
function Footnote({ children }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginHorizontal: spacing.xs },
});

export default Footnote;
