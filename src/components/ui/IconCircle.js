import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useTheme } from '../../hooks/useTheme';
import { getTint } from '../../styles/themes';
import { radii } from '../../styles/tokens';

export function IconCircle({ icon, tone = 'primary', size = 40 }) {
  const theme = useTheme();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: getTint(theme, tone) }]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
