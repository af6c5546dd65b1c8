import { View } from 'react-native';

import { AppText } from './AppText';
import { Figure } from './Figure';
import { Column, Row } from './Layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';

/** Lays `StatTile`s out side by side, or one to a line when the text is large. */
export function StatTileRow({ children }) {
  const Container = useIsLargeText() ? Column : Row;
  return <Container gap="sm">{children}</Container>;
}

export function StatTile({ label, value, color }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={[styles.tile, isLargeText ? styles.line : styles.cell]}>
      <AppText
        variant="label"
        color="secondaryText"
        numberOfLines={isLargeText ? 2 : 1}
        adjustsFontSizeToFit={!isLargeText}
        style={[styles.label, isLargeText && styles.lineLabel]}
      >
        {label}
      </AppText>
      <Figure size={26} color={color} numberOfLines={1} adjustsFontSizeToFit={!isLargeText}>
        {value}
      </Figure>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cell: { flex: 1, paddingLeft: 10, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { letterSpacing: 0.5 },
  lineLabel: { flex: 1 },
}));
