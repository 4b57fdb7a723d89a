import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

function SectionTitle({ children }) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});

export default SectionTitle;
