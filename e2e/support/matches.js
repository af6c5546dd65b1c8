import { api } from './api';

/**
 * Creates a group that Mia owns, with a match between Sam and Priya. `getOptions({sam, priya})`
 * returns the other options of `api.createMatch`.
 */
export async function createMatchInGroup(getOptions = () => ({})) {
  const { group, players } = await api.createGroupWithPlayers([
    'Mia Wong',
    'Sam Carter',
    'Priya Shah',
  ]);
  const [mia, sam, priya] = players;
  const options = { group, playerA: sam, playerB: priya, ...getOptions({ sam, priya }) };
  const match = await api.createMatch(options);
  return { group, mia, sam, priya, match, path: `/matches/${match.id}` };
}
