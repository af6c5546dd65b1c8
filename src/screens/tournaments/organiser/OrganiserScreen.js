import { useState } from 'react';

import { EntrantList } from './EntrantList';
import { FixtureList } from './FixtureList';
import { QueryBoundary } from '../../../components/ui/QueryBoundary';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs';
import { useTournament } from '../../../hooks/queries/tournaments';

const TABS = [
  { value: 'open', label: 'To play' },
  { value: 'results', label: 'Results' },
  { value: 'players', label: 'Players' },
];

/** Lets an admin run every match of a started tournament from one phone. */
export function OrganiserScreen({ route }) {
  const tournamentQuery = useTournament(route.params.tournamentId);
  return (
    <Screen title="Organiser tools">
      <QueryBoundary query={tournamentQuery} skeletonHeights={[46, 46, 140, 140]}>
        {(tournament) => (
          <OrganiserTabs tournament={tournament} onRefresh={tournamentQuery.refetch} />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function OrganiserTabs({ tournament, onRefresh }) {
  const [tab, setTab] = useState(tournament.state === 'finished' ? 'results' : 'open');
  const [searchText, setSearchText] = useState('');
  const header = (
    <>
      <SegmentedTabs options={TABS} value={tab} onChange={setTab} />
      <SearchField label="Find a player" value={searchText} onChange={setSearchText} />
    </>
  );
  const listProps = { tournament, searchText, header, onRefresh };
  return tab === 'players' ? (
    <EntrantList {...listProps} />
  ) : (
    <FixtureList tab={tab} {...listProps} />
  );
}
