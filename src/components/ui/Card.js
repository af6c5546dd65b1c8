import { View } from 'react-native';

import { Touchable } from './Touchable';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';

/** A bordered surface. With `onPress` it is a button, and needs `label`. */
export function Card({ onPress, style, ...props }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return <Container onPress={onPress} style={[styles.card, style]} {...props} />;
}

/**
 * Row `index` of `count` rows that together draw one card, so that a virtualized list can too.
 * With `onPress` it is a button, and needs `label`.
 */
export function CardRow({ index, count, onPress, style, children, ...props }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <View style={[styles.frame, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <View style={styles.separator} />}
      <Container onPress={onPress} style={[styles.row, style]} {...props}>
        {children}
      </Container>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  frame: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    // FlashList ignores a one-pixel difference between rows, which would leave gaps in the card.
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  separator: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
}));
