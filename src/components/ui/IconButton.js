import { View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii } from '../../styles/tokens';

export function IconButton({ icon, badgeCount = 0, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...props}>
      <Icon name={icon} size={22} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
