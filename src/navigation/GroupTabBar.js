import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { createStylesHook } from '../hooks/useTheme';
import { radii, spacing } from '../styles/tokens';

const ICON_BY_ROUTE_NAME = {
  Matches: 'match',
  Leaderboard: 'leaderboard',
  Tournaments: 'tournament',
  Members: 'members',
};
const BUTTON_SIZE = 60;
const BUTTON_OVERHANG = 22;

/** The group's tabs, with the raised New match button between their two halves. */
export function GroupTabBar({ state, navigation, insets, onNewMatch }) {
  const styles = useStyles();
  const tabs = state.routes.map((route, index) => {
    const color = index === state.index ? 'primary' : 'secondaryText';
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={route.name}
        aria-selected={index === state.index}
        onPress={() => navigation.navigate(route.name)}
        style={styles.item}
      >
        <Icon name={ICON_BY_ROUTE_NAME[route.name]} size={24} color={color} />
        <TabLabel color={color}>{route.name}</TabLabel>
      </Touchable>
    );
  });
  const middleIndex = tabs.length / 2;

  // The bar includes the overhang, because Android ignores touches outside a view's parent.
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View style={styles.background} />
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, middleIndex)}
      </View>
      <Touchable label="New match" onPress={onNewMatch} style={styles.newMatch}>
        <View style={styles.button}>
          <Icon name="add" size={28} color="primaryForeground" />
        </View>
        <TabLabel color="secondaryText">New match</TabLabel>
      </Touchable>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(middleIndex)}
      </View>
    </View>
  );
}

function TabLabel({ color, children }) {
  const styles = useStyles();
  return (
    <AppText
      variant="small"
      color={color}
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: BUTTON_OVERHANG,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  item: { flexGrow: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm },
  newMatch: { alignItems: 'center', paddingHorizontal: 2 },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  label: { fontWeight: '600', letterSpacing: -0.2 },
}));
