import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FixtureControls } from './FixtureControls';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScreenList } from '../../../components/ui/ScreenList';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { useFixtureMatchStates } from '../../../hooks/useFixtureMatch';
import { spacing } from '../../../styles/tokens';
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

  const items = listSections(tournament.fixtures, matchStates).flatMap(({ heading, fixtures }) => {
    const listedFixtures = fixtures.filter((item) =>
      matchesSearch(describePairing(item), searchText),
    );
    if (listedFixtures.length === 0) return [];
    return [
      { id: heading, heading: joinDetails(heading, listedFixtures.length) },
      ...listedFixtures,
    ];
  });

  return (
    <>
      <ScreenList
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (item.heading ? 'heading' : 'fixture')}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {item.heading ? (
              <SectionTitle>{item.heading}</SectionTitle>
            ) : (
              <FixtureControls fixture={item} onOpenDialog={setDialog} />
            )}
          </View>
        )}
        empty={<EmptyState {...describeEmptyList({ tab, searchText, tournament })} />}
        {...listProps}
      />
      {dialog && <dialog.Component {...dialog.props} onClose={() => setDialog(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
