import { View } from 'react-native';

import { AppText } from './AppText';
import { Figure } from './Figure';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';

export function StatTile({ label, value, color }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <AppText
        variant="label"
        color="secondaryText"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
      <Figure size={26} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Figure>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flex: 1,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { letterSpacing: 0.5 },
}));
