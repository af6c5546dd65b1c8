import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useTheme } from '../../hooks/useTheme';
import { getTint } from '../../styles/themes';
import { radii } from '../../styles/tokens';
import { getInitials } from '../../utils/text';

const TONES = ['primary', 'playerB', 'success', 'highlight'];

function getTone(id) {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length];
}

/** A person's or group's initials, coloured by `tone` or else by `id`. */
export function Monogram({ id, name, tone = getTone(id), size = 36 }) {
  const theme = useTheme();
  const fontSize = Math.round(size * 0.37);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: getTint(theme, tone) }]}
    >
      <AppText
        variant="heading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.ceil(fontSize * 1.3) }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
