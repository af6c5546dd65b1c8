import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Decoration, Row } from './Layout';
import { RowText } from './RowText';
import { useTheme } from '../../hooks/useTheme';
import { darkTheme, withOpacity } from '../../styles/themes';
import { radii, spacing } from '../../styles/tokens';

// A banner is often pinned, and takes its height from the screen's content.
const MAX_FONT_SCALE = 1.4;

/** An inline notice in the theme colour `tone`. `children` are its actions. */
export function Banner({ title, message, tone = 'highlight', icon = 'info', children }) {
  const { colors } = useTheme();
  const toneStyle = {
    borderColor: withOpacity(colors[tone], 0.45),
    // The dark theme's bright colours give a clean tint on a light background too.
    backgroundColor: withOpacity(darkTheme.colors[tone], 0.12),
  };
  return (
    <View role="alert" style={[styles.banner, toneStyle]}>
      <Row>
        <Decoration>
          <Icon name={icon} color={tone} />
        </Decoration>
        <RowText
          title={title}
          subtitle={message}
          numberOfLines={0}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
  },
});
