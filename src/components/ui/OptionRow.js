import { IconCircle } from './IconCircle';
import { Decoration } from './Layout';
import { RowText } from './RowText';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';

/** One choice in a sheet. A disabled option gives its reason in `description`. */
export function OptionRow({ icon, tone = 'text', label, description, isDisabled, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Decoration>
        <IconCircle icon={icon} tone={isDisabled ? 'secondaryText' : tone} />
      </Decoration>
      <RowText
        title={label}
        subtitle={description}
        color={isDisabled ? 'secondaryText' : 'text'}
        numberOfLines={3}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevatedSurface,
  },
}));
