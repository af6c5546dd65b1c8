import { useState } from 'react';

import { FixtureControls } from './FixtureControls';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SectionedList } from '../../../components/ui/SectionedList';
import { useFixtureMatchStates } from '../../../hooks/useFixtureMatch';
import { describePairing } from '../../../utils/fixtures';
import { listOpenSections, listResultSections } from '../../../utils/organiserSections';
import { matchesSearch, joinDetails } from '../../../utils/text';

function describeEmptyList({ tab, searchText, tournament }) {
  if (searchText.trim()) return { icon: 'search', title: 'No matches for that name' };
  if (tab === 'results') {
    return { icon: 'match', title: 'No results yet', message: 'Confirmed matches appear here.' };
  }
  const message = tournament.champion_name && `${tournament.champion_name} is the champion.`;
  return { icon: 'trophy', tone: 'highlight', title: 'Nothing left to play', message };
}

export function FixtureList({ tournament, tab, searchText, ...listProps }) {
  // A dialog belongs to the list, because its fixture's card moves as the match changes state.
  const [dialog, setDialog] = useState(null);
  const matchStates = useFixtureMatchStates(tournament.fixtures);

  const listSections = tab === 'results' ? listResultSections : listOpenSections;

  const sections = listSections(tournament.fixtures, matchStates).map(({ heading, fixtures }) => {
    const items = fixtures.filter((fixture) => matchesSearch(describePairing(fixture), searchText));
    return { id: heading, heading: joinDetails(heading, items.length), items };
  });

  return (
    <>
      <SectionedList
        sections={sections}
        renderCard={(fixture) => <FixtureControls fixture={fixture} onOpenDialog={setDialog} />}
        empty={<EmptyState {...describeEmptyList({ tab, searchText, tournament })} />}
        {...listProps}
      />
      {dialog && <dialog.Component {...dialog.props} onClose={() => setDialog(null)} />}
    </>
  );
}
