import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../../styles/tokens';

export function SectionTitle({ children }) {
  return (
    <AppText role="heading" variant="subheading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.xs, fontWeight: '800' } });
