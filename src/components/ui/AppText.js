import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { typography } from '../../styles/tokens';

/**
 * `variant` is a key of `typography`, and `color` a theme colour. The explicit default of `align`
 * keeps a name in a right-to-left script beside its monogram.
 */
export function AppText({ variant = 'body', color = 'text', align = 'left', style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
