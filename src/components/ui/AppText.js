import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { typography } from '../../styles/tokens';

const MAX_FONT_SCALE = 2;
// As in the systems' own text styles, titles grow less than body text, so that words stay whole.
const MAX_FONT_SIZE = 32;

/**
 * `variant` is a key of `typography`, and `color` a theme colour. The explicit default of `align`
 * keeps a name in a right-to-left script beside its monogram.
 */
export function AppText({ variant = 'body', color = 'text', align = 'left', style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize)}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
