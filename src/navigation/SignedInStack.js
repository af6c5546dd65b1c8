import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { GroupTabs } from './GroupTabs';
import { useNeedsDisplayName } from '../hooks/queries/profile';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePaywall } from '../hooks/usePaywall';
import { usePlanUpdates } from '../hooks/usePlanUpdates';
import { useTournamentUpdates } from '../hooks/useTournamentUpdates';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { GuideScreen } from '../screens/account/GuideScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { SubscriptionScreen } from '../screens/account/subscription/SubscriptionScreen';
import { ChooseNameScreen } from '../screens/auth/ChooseNameScreen';
import { CreateGroupScreen } from '../screens/groups/CreateGroupScreen';
import { JoinGroupScreen } from '../screens/groups/JoinGroupScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MatchScreen } from '../screens/matches/MatchScreen';
import { NewMatchScreen } from '../screens/matches/NewMatchScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { EventMatchesScreen } from '../screens/stats/EventMatchesScreen';
import { PlayerStatsScreen } from '../screens/stats/PlayerStatsScreen';
import { RecordsScreen } from '../screens/stats/RecordsScreen';
import { CreateTournamentScreen } from '../screens/tournaments/create/CreateTournamentScreen';
import { InvitePlayersScreen } from '../screens/tournaments/InvitePlayersScreen';
import { OrganiserScreen } from '../screens/tournaments/organiser/OrganiserScreen';
import { TournamentScreen } from '../screens/tournaments/TournamentScreen';

const Stack = createNativeStackNavigator();

export function SignedInStack() {
  const needsDisplayName = useNeedsDisplayName();
  useLiveUpdates();
  useTournamentUpdates();
  usePlanUpdates();
  usePaywall();

  if (needsDisplayName) {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ChooseName" component={ChooseNameScreen} />
      </Stack.Navigator>
    );
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Guide" component={GuideScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />

      <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
      <Stack.Screen
        name="JoinGroup"
        component={JoinGroupScreen}
        getId={({ params }) => params?.code}
      />
      <Stack.Screen name="Group" component={GroupTabs} />

      <Stack.Screen name="PlayerStats" component={PlayerStatsScreen} />
      <Stack.Screen name="EventMatches" component={EventMatchesScreen} />
      <Stack.Screen name="Records" component={RecordsScreen} />
      <Stack.Screen name="NewMatch" component={NewMatchScreen} />
      <Stack.Screen name="Match" component={MatchScreen} />

      <Stack.Screen name="CreateTournament" component={CreateTournamentScreen} />
      <Stack.Screen name="Tournament" component={TournamentScreen} />
      <Stack.Screen name="InvitePlayers" component={InvitePlayersScreen} />
      <Stack.Screen name="Organiser" component={OrganiserScreen} />
    </Stack.Navigator>
  );
}
