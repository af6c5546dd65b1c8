import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { GroupTabBar } from './GroupTabBar';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryBoundary } from '../components/ui/QueryBoundary';
import { Screen, ScreenContent } from '../components/ui/Screen';
import { useGroup } from '../hooks/queries/groups';
import { CurrentGroupContext } from '../hooks/useCurrentGroup';
import { MatchesScreen } from '../screens/groups/MatchesScreen';
import { MembersScreen } from '../screens/groups/MembersScreen';
import { LeaderboardScreen } from '../screens/stats/LeaderboardScreen';
import { TournamentsScreen } from '../screens/tournaments/TournamentsScreen';

const Tab = createBottomTabNavigator();

export function GroupTabs({ navigation, route }) {
  const { groupId } = route.params;
  const groupQuery = useGroup(groupId);
  if (!groupQuery.data) return <UnavailableGroup query={groupQuery} navigation={navigation} />;

  const openNewMatch = () => navigation.navigate('NewMatch', { groupId });
  return (
    <CurrentGroupContext value={groupQuery.data}>
      <Tab.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <GroupTabBar {...props} onNewMatch={openNewMatch} />}
      >
        <Tab.Screen name="Matches" component={MatchesScreen} />
        <Tab.Screen name="Leaderboard" component={LeaderboardScreen} />
        <Tab.Screen name="Tournaments" component={TournamentsScreen} />
        <Tab.Screen name="Members" component={MembersScreen} />
      </Tab.Navigator>
    </CurrentGroupContext>
  );
}

function UnavailableGroup({ query, navigation }) {
  return (
    <Screen title="Group">
      <QueryBoundary query={query}>
        {() => (
          <ScreenContent>
            <EmptyState
              icon="lock"
              title="You’re not in this group"
              message="Ask one of its members for the join code."
            >
              <Button label="Back to Home" variant="secondary" onPress={navigation.popToTop} />
            </EmptyState>
          </ScreenContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
