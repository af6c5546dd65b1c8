import { useState } from 'react';

import { EntrantRow } from '../../../components/tournaments/EntrantRow';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScreenList } from '../../../components/ui/ScreenList';
import { matchesSearch, joinDetails } from '../../../utils/text';
import { describeRank } from '../../../utils/tournamentLabels';
import { WithdrawEntrantDialog } from '../TournamentDialogs';

export function EntrantList({ tournament, searchText, ...listProps }) {
  const [entrantToWithdraw, setEntrantToWithdraw] = useState(null);
  const entrants = tournament.entrants.filter(
    (entrant) => entrant.seed && matchesSearch(entrant.display_name, searchText),
  );

  function renderEntrant({ item: entrant, index }) {
    const { seed, final_rank: rank, is_withdrawn: isWithdrawn } = entrant;
    const subtitle = joinDetails(
      `Seed ${seed}`,
      isWithdrawn ? 'Withdrew' : rank && `Finished ${describeRank(rank, tournament.entrants)}`,
    );
    return (
      <EntrantRow
        groupId={tournament.group_id}
        entrant={entrant}
        subtitle={subtitle}
        index={index}
        count={entrants.length}
      >
        {tournament.state === 'running' && !isWithdrawn && !rank && (
          <Button
            label="Withdraw"
            accessibilityLabel={`Withdraw ${entrant.display_name}`}
            variant="danger"
            isCompact
            onPress={() => setEntrantToWithdraw(entrant)}
          />
        )}
      </EntrantRow>
    );
  }

  return (
    <>
      <ScreenList
        data={entrants}
        keyExtractor={(entrant) => entrant.profile_id}
        renderItem={renderEntrant}
        empty={<EmptyState icon="search" title="Nobody by that name" />}
        {...listProps}
      />
      {entrantToWithdraw && (
        <WithdrawEntrantDialog
          tournament={tournament}
          entrant={entrantToWithdraw}
          onClose={() => setEntrantToWithdraw(null)}
        />
      )}
    </>
  );
}
