import { createURL } from 'expo-linking';

/** Deep links, such as `chalkup://join/K7M4QX`. Home stays below every linked screen. */
export const linking = {
  prefixes: ['chalkup://', createURL('/')],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Notifications: 'notifications',
      Settings: 'settings',
      Guide: 'settings/guide',
      DeleteAccount: 'settings/delete-account',
      Subscription: 'subscription',
      CreateGroup: 'create-group',
      JoinGroup: 'join/:code?',
      Group: {
        path: 'groups/:groupId',
        screens: {
          Matches: '',
          Leaderboard: 'leaderboard',
          Tournaments: 'tournaments',
          Members: 'members',
        },
      },
      NewMatch: 'groups/:groupId/new-match',
      Match: 'matches/:matchId',
      CreateTournament: 'groups/:groupId/create-tournament',
      Tournament: 'tournaments/:tournamentId',
      InvitePlayers: 'tournaments/:tournamentId/invite',
      Organiser: 'tournaments/:tournamentId/organiser',
      Records: 'groups/:groupId/records',
      PlayerStats: 'groups/:groupId/players/:profileId',
    },
  },
};
