import { View } from 'react-native';

import { EntrantRow } from '../../../components/tournaments/EntrantRow';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { IconButton } from '../../../components/ui/IconButton';
import { ScreenList } from '../../../components/ui/ScreenList';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs';
import { SEEDINGS } from '../../../config/tournaments';

export function DrawStep({ header, draft, options, members, onChange }) {
  const { entrant_ids: entrantIds, seeding, group_size: groupSize } = draft;
  const isManual = seeding === 'manual';

  function moveUp(index) {
    const reorderedIds = [...entrantIds];
    reorderedIds.splice(index - 1, 2, entrantIds[index], entrantIds[index - 1]);
    onChange('entrant_ids', reorderedIds);
  }

  function renderSeed({ item: profileId, index }) {
    const member = members.find((item) => item.profile_id === profileId);
    return (
      <EntrantRow
        groupId={draft.group_id}
        entrant={member}
        index={index}
        count={entrantIds.length}
        rank={index + 1}
      >
        {index > 0 && (
          <IconButton
            icon="arrowUp"
            label={`Move ${member.display_name} up`}
            onPress={() => moveUp(index)}
          />
        )}
      </EntrantRow>
    );
  }

  const choices = (
    <>
      {header}
      <View role="radiogroup" aria-label="Seeding">
        {Object.entries(SEEDINGS).map(([value, text], index, { length }) => (
          <ChoiceRow
            key={value}
            index={index}
            count={length}
            {...text}
            isChecked={value === seeding}
            onPress={() => onChange('seeding', value)}
          />
        ))}
      </View>
      {groupSize && (
        <>
          <SectionTitle>Players in each group</SectionTitle>
          <SegmentedTabs
            options={options.group_sizes.map((value) => ({ value, label: String(value) }))}
            value={groupSize}
            onChange={(value) => onChange('group_size', value)}
          />
        </>
      )}
      {isManual && <SectionTitle>Seeds</SectionTitle>}
    </>
  );

  return (
    <ScreenList
      data={isManual ? entrantIds : []}
      keyExtractor={(profileId) => profileId}
      renderItem={renderSeed}
      header={choices}
    />
  );
}
