import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../Hooks/useTheme';

function Divider() {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.divider} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.border },
  });

export default Divider;
