import { useState } from 'react';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Fill, Row } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { ScreenList } from '../../components/ui/ScreenList';
import { SearchField } from '../../components/ui/SearchField';
import { FORMATS } from '../../config/formats';
import { useProfileId } from '../../stores/authStore';
import { matchesSearch } from '../../utils/text';

export const isEligible = (member, format) => member.allowed_formats.includes(format);

/** A searchable checklist of `members`. `selectedIds` is in the order picked. */
export function EntrantPicker({ header, members, format, selectedIds, onChange }) {
  const profileId = useProfileId();
  const ineligibilityReason = `Can’t play ${FORMATS[format].label}`;
  const [searchText, setSearchText] = useState('');
  const listedMembers = members.filter((member) => matchesSearch(member.display_name, searchText));
  const selectableIds = listedMembers
    .filter((member) => isEligible(member, format))
    .map((member) => member.profile_id);
  const isAllSelected = selectableIds.every((id) => selectedIds.includes(id));

  function setSelected(ids, isSelected) {
    onChange(
      isSelected
        ? [...new Set([...selectedIds, ...ids])]
        : selectedIds.filter((id) => !ids.includes(id)),
    );
  }

  function renderMember({ item: member, index }) {
    const isSelected = selectedIds.includes(member.profile_id);
    return (
      <ChoiceRow
        role="checkbox"
        index={index}
        count={listedMembers.length}
        label={member.display_name}
        description={member.profile_id === profileId ? 'You' : undefined}
        disabledReason={isEligible(member, format) ? undefined : ineligibilityReason}
        leading={<Monogram id={member.profile_id} name={member.display_name} />}
        isChecked={isSelected}
        onPress={() => setSelected([member.profile_id], !isSelected)}
      />
    );
  }

  return (
    <ScreenList
      data={listedMembers}
      keyExtractor={(member) => member.profile_id}
      renderItem={renderMember}
      header={
        <>
          {header}
          <SearchField label="Search members" value={searchText} onChange={setSearchText} />
          <Row>
            <Fill>
              <AppText variant="label" color="secondaryText">
                {selectedIds.length} selected
              </AppText>
            </Fill>
            {selectableIds.length > 0 && (
              <Button
                label={isAllSelected ? 'Clear' : 'Select all'}
                variant="text"
                isCompact
                onPress={() => setSelected(selectableIds, !isAllSelected)}
              />
            )}
          </Row>
        </>
      }
      empty={<EmptyState icon="search" title="Nobody by that name" message="Check the spelling." />}
    />
  );
}
