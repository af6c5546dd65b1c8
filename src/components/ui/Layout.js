import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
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

/** A `Row` that ends with `trailing`. With large text, `trailing` moves to a second line. */
export function StackingRow({ trailing, gap, style, children }) {
  const isLargeText = useIsLargeText();
  if (!isLargeText || !trailing) {
    return (
      <Row gap={gap} style={style}>
        {children}
        {trailing}
      </Row>
    );
  }
  return (
    <Column gap="xs" style={style}>
      <Row gap={gap}>{children}</Row>
      <Row gap={gap} style={styles.secondLine}>
        {trailing}
      </Row>
    </Column>
  );
}

/** Omits `children`, such as a monogram or an icon, when large text needs their width. */
export function Decoration({ children }) {
  return useIsLargeText() ? null : children;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  secondLine: { justifyContent: 'space-between' },
});
