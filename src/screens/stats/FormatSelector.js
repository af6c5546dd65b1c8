import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Touchable } from '../../components/ui/Touchable';
import { FORMAT_IDS, FORMATS } from '../../config/formats';
import { createStylesHook } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';

// On a narrow phone the row opens scrolled, so that the selected pill starts within this distance.
const MAX_SELECTED_OFFSET = 160;

export const ALL_FORMATS_OPTIONS = [null, ...FORMAT_IDS];

/** A row of pills, one for each of `formats`. A null format stands for all of them. */
export function FormatSelector({ formats = FORMAT_IDS, value, onChange }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);

  function revealPill({ nativeEvent: { layout } }) {
    const x = Math.max(0, layout.x - MAX_SELECTED_OFFSET);
    scrollViewRef.current.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {formats.map((format) => {
        const isSelected = format === value;
        const label = format ? FORMATS[format].shortLabel : 'All';
        return (
          <Touchable
            key={label}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onChange(format)}
            onLayout={(event) => isSelected && revealPill(event)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'primaryForeground' : 'secondaryText'}
                maxFontSizeMultiplier={1.6}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The row scrolls to the screen's edges, and its touch area overlaps the gaps around it.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  row: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.lg },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
