import { useState } from 'react';

import { InviteHero } from './InviteHero';
import { GroupMenu } from './members/GroupMenu';
import { MemberMenu } from './members/MemberMenu';
import { MemberRow } from './members/MemberRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryPlaceholder } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { SearchField } from '../../components/ui/SearchField';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useMembers } from '../../hooks/queries/members';
import { useCurrentGroup } from '../../hooks/useCurrentGroup';
import { formatCount, matchesSearch } from '../../utils/text';

export function MembersScreen() {
  const group = useCurrentGroup();
  const membersQuery = useMembers(group.id);
  const [searchText, setSearchText] = useState('');
  const [isGroupMenuOpen, setIsGroupMenuOpen] = useState(false);
  const [selectedMemberId, setSelectedMemberId] = useState(null);

  const members = membersQuery.data ?? [];
  const listedMembers = members.filter((member) => matchesSearch(member.display_name, searchText));
  const isAdmin = group.role === 'admin';
  const selectedMember = isAdmin && members.find(({ profile_id: id }) => id === selectedMemberId);
  // Otherwise the menu would reopen if that member rejoined, or this admin regained the role.
  if (selectedMemberId && !selectedMember) setSelectedMemberId(null);

  const header = (
    <>
      <InviteHero group={group} />
      <SectionTitle>{formatCount(group.member_count, 'member')}</SectionTitle>
      <SearchField label="Search members" value={searchText} onChange={setSearchText} />
    </>
  );

  const empty = membersQuery.data ? (
    <EmptyState icon="search" title="Nobody by that name" message="Check the spelling.">
      <Button label="Clear search" variant="secondary" onPress={() => setSearchText('')} />
    </EmptyState>
  ) : (
    <QueryPlaceholder query={membersQuery} skeletonHeights={[58, 58, 58, 58]} />
  );

  return (
    <Screen
      title="Members"
      actions={
        <IconButton
          icon="settings"
          label="Group settings"
          onPress={() => setIsGroupMenuOpen(true)}
        />
      }
    >
      <ScreenList
        data={listedMembers}
        keyExtractor={(member) => member.profile_id}
        renderItem={({ item, index }) => (
          <MemberRow
            group={group}
            member={item}
            index={index}
            count={listedMembers.length}
            onManage={isAdmin ? () => setSelectedMemberId(item.profile_id) : undefined}
          />
        )}
        header={header}
        empty={empty}
        onRefresh={membersQuery.refetch}
      />
      {isGroupMenuOpen && <GroupMenu group={group} onClose={() => setIsGroupMenuOpen(false)} />}
      {selectedMember && (
        <MemberMenu
          group={group}
          member={selectedMember}
          onClose={() => setSelectedMemberId(null)}
        />
      )}
    </Screen>
  );
}
