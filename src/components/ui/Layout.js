import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';

/** Children side by side, centred vertically. `gap` is a key of `spacing`. */
export function Row({ gap = 'md', style, ...props }) {
  return <View style={[styles.row, { gap: spacing[gap] }, style]} {...props} />;
}

/** Children one above the other. `gap` is a key of `spacing`. */
export function Column({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
