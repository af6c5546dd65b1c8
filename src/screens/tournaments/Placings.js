import { View } from 'react-native';

import { EntrantRow } from '../../components/tournaments/EntrantRow';
import { Icon } from '../../components/ui/Icon';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatCount, joinDetails } from '../../utils/text';
import { describeRank } from '../../utils/tournamentLabels';

const PODIUM_BY_RANK = {
  1: { name: 'trophy', color: 'highlight' },
  2: { name: 'medal', color: 'secondaryText' },
  3: { name: 'medal', color: 'playerB' },
};

function describeRecord({ profile_id: profileId, is_withdrawn: isWithdrawn }, fixtures) {
  const playedFixtures = fixtures.filter(
    ({ decision, slot_a: slotA, slot_b: slotB }) =>
      decision === 'played' && [slotA.profile_id, slotB.profile_id].includes(profileId),
  );
  const winCount = playedFixtures.filter((fixture) => fixture.winner_id === profileId).length;
  return joinDetails(
    formatCount(winCount, 'win'),
    formatCount(playedFixtures.length - winCount, 'loss', 'losses'),
    isWithdrawn && 'Withdrew',
  );
}

/** A finished tournament's entrants by final rank. */
export function Placings({ tournament: { group_id: groupId, entrants, fixtures } }) {
  const isLargeText = useIsLargeText();
  const rankedEntrants = entrants
    .filter((entrant) => entrant.final_rank)
    .sort((first, second) => first.final_rank - second.final_rank);

  return (
    <View>
      {rankedEntrants.map((entrant, index) => {
        const { profile_id: profileId, final_rank: rank } = entrant;
        return (
          <EntrantRow
            key={profileId}
            index={index}
            count={rankedEntrants.length}
            entrant={entrant}
            groupId={groupId}
            status={describeRank(rank, entrants)}
            subtitle={describeRecord(entrant, fixtures)}
            rank={rank}
          >
            {!isLargeText && PODIUM_BY_RANK[rank] && <Icon {...PODIUM_BY_RANK[rank]} size={22} />}
          </EntrantRow>
        );
      })}
    </View>
  );
}
