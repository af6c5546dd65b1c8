import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { FIGURE_FONT_FAMILY } from '../../styles/tokens';

/** A score or another number, in the condensed figure font. */
export function Figure({ size = 22, color = 'text', style, ...props }) {
  const { colors } = useTheme();
  const sizeStyle = { fontSize: size, lineHeight: Math.ceil(size * 1.2) };
  return (
    <Text
      maxFontSizeMultiplier={1.3}
      style={[styles.figure, sizeStyle, { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: FIGURE_FONT_FAMILY, includeFontPadding: false },
});
