import { View } from 'react-native';

import { AppText } from './AppText';
import { createStylesHook } from '../../hooks/useTheme';
import { radii } from '../../styles/tokens';

const MAX_COUNT = 99;

export function CountBadge({ count }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="small" color="primaryForeground" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
