import { useState } from 'react';

import { CardRow } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { Decoration } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { RowText } from '../../components/ui/RowText';
import { ScreenList } from '../../components/ui/ScreenList';
import { SearchField } from '../../components/ui/SearchField';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { matchesSearch } from '../../utils/text';

const MIN_SEARCHABLE_COUNT = 8;

export function OpponentList({ opponents, onSelect, onRefresh }) {
  const [searchText, setSearchText] = useState('');
  const results = opponents.filter((member) => matchesSearch(member.display_name, searchText));

  const header = (
    <>
      <SectionTitle>Who are you playing?</SectionTitle>
      {opponents.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search members" value={searchText} onChange={setSearchText} />
      )}
    </>
  );
  const empty = searchText ? (
    <EmptyState icon="search" title="Nobody by that name" message="Check the spelling." />
  ) : (
    <EmptyState
      icon="addMember"
      title="Nobody to play yet"
      message="Go back and share the group’s join code."
    />
  );

  return (
    <ScreenList
      data={results}
      keyExtractor={(member) => member.profile_id}
      renderItem={({ item, index }) => (
        <CardRow
          index={index}
          count={results.length}
          label={item.display_name}
          onPress={() => onSelect(item.profile_id)}
        >
          <Decoration>
            <Monogram id={item.profile_id} name={item.display_name} />
          </Decoration>
          <RowText title={item.display_name} />
          <Icon name="chevronRight" color="secondaryText" />
        </CardRow>
      )}
      header={header}
      empty={empty}
      onRefresh={onRefresh}
    />
  );
}
