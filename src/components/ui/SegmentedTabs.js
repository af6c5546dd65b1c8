import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';

// The scales at which the labels fill a small phone's width.
const MAX_FONT_SCALE_BY_TAB_COUNT = { 2: 1.6, 3: 1.35, 4: 1.15 };

/** `options` is a list of two to four `{value, label}`. */
export function SegmentedTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'primaryForeground' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALE_BY_TAB_COUNT[options.length]}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 2, paddingVertical: spacing.xs },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  selected: { backgroundColor: colors.primary },
}));
