import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Decoration } from './Layout';
import { Touchable } from './Touchable';
import { useIsSlow } from '../../hooks/useIsSlow';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';

const MAX_ROW_FONT_SCALE = 1.4;

const FOREGROUND_BY_VARIANT = {
  primary: 'primaryForeground',
  secondary: 'text',
  danger: 'danger',
  destructive: 'primaryForeground',
  text: 'primary',
};

/**
 * `danger` opens a destructive action and `destructive` commits it. A pending button ignores
 * presses, and shows a spinner once it is slow.
 */
export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isPending = false,
  onPress,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSlow = useIsSlow(isPending);
  const foreground = FOREGROUND_BY_VARIANT[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isPending}
      isDisabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isPending && styles.pending,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isSlow && <ActivityIndicator aria-label="Working" color={colors[foreground]} />}
      {icon && !isSlow && (
        <Decoration>
          <Icon name={icon} color={foreground} />
        </Decoration>
      )}
      <AppText
        variant={variant === 'primary' && !isCompact ? 'subheading' : 'bodyStrong'}
        color={foreground}
        align="center"
        // A compact button shares its row with other text.
        {...(isCompact && { maxFontSizeMultiplier: MAX_ROW_FONT_SCALE })}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Decoration>
          <Icon name={trailingIcon} color={foreground} />
        </Decoration>
      )}
    </Touchable>
  );
}

/** Lays buttons out side by side with equal widths, or stacks them when the text is large. */
export function ButtonRow({ children }) {
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  return (
    <View style={[styles.group, !isStacked && styles.row]}>
      {[children].flat().map(
        (child, index) =>
          child && (
            <View key={index} style={!isStacked && styles.cell}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => {
  const neutral = {
    backgroundColor: colors.elevatedSurface,
    borderWidth: isDark ? 0 : 1,
    borderColor: colors.border,
  };
  return {
    button: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
    },
    compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
    primary: { backgroundColor: colors.primary },
    secondary: neutral,
    danger: neutral,
    destructive: { backgroundColor: colors.danger },
    pending: { opacity: 0.7 },
    disabled: { opacity: 0.4 },
    label: { flexShrink: 1 },
    group: { gap: spacing.sm },
    row: { flexDirection: 'row' },
    cell: { flex: 1 },
  };
});
