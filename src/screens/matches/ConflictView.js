import { useState } from 'react';
import { View } from 'react-native';

import { RackList } from './RackList';
import { reportSaveFailure } from './reportSaveFailure';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Hint } from '../../components/ui/Hint';
import { Monogram } from '../../components/ui/Monogram';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { resolveConflict } from '../../stores/rackQueue';
import { describeSpecialEvent } from '../../utils/matchLabels';
import { getActorName, getSides, getSidesFrom } from '../../utils/matchSides';
import { listRacksNotUndone, listUncountedRacks } from '../../utils/rackReplay';
import { formatCount } from '../../utils/text';

/** The server's racks beside this phone's refused ones, for the player to add or discard. */
export function ConflictView({ match, queue }) {
  const [checkedIds, setCheckedIds] = useState([]);
  const uncountedRacks = listUncountedRacks(queue.operations);
  const [sideA, sideB] = getSides(match);
  const isLive = match.state === 'live';
  const selectedIds = isLive ? checkedIds : [];

  const toggleRack = (clientId) =>
    setCheckedIds((ids) =>
      ids.includes(clientId) ? ids.filter((id) => id !== clientId) : [...ids, clientId],
    );

  const discardCount = uncountedRacks.length - selectedIds.length;
  const footer = (
    <>
      {discardCount > 0 && <Hint>{formatCount(discardCount, 'rack')} will be discarded.</Hint>}
      <Button
        label={
          selectedIds.length > 0
            ? `Add ${formatCount(selectedIds.length, 'rack')}`
            : `Keep ${sideA.score}–${sideB.score}`
        }
        onPress={() => resolveConflict(match.id, selectedIds).catch(reportSaveFailure)}
      />
    </>
  );

  return (
    <Screen title="Check the score" footer={footer}>
      <ScreenContent>
        <Banner icon="sync" title="Some scoring didn’t go through" message={queue.refusalMessage} />
        {listRacksNotUndone(match, queue.operations).map((rack) => (
          <Banner
            key={rack.client_id}
            tone="primary"
            icon="undo"
            title={`Rack ${rack.seq} still counts for ${getActorName(match, rack.winner_id)}`}
            message="Your undo came too late."
          />
        ))}
        {uncountedRacks.length > 0 && (
          <SectionTitle>{isLive ? 'Not counted – tick any to add' : 'Not counted'}</SectionTitle>
        )}
        <View>
          {uncountedRacks.map((rack, index) => {
            const [winner] = getSidesFrom(match, rack.winnerId);
            return (
              <ChoiceRow
                key={rack.clientId}
                role="checkbox"
                index={index}
                count={uncountedRacks.length}
                label={`${rack.seq ? `Rack ${rack.seq}` : 'Extra rack'} to ${winner.shortName}`}
                description={describeSpecialEvent(match, rack)}
                disabledReason={isLive ? undefined : 'The match is no longer live'}
                leading={<Monogram name={winner.name} tone={winner.color} />}
                isChecked={selectedIds.includes(rack.clientId)}
                onPress={() => toggleRack(rack.clientId)}
              />
            );
          })}
        </View>
        <SectionTitle>
          Counted: {sideA.shortName} {sideA.score}–{sideB.score} {sideB.shortName}
        </SectionTitle>
        <RackList match={match} />
      </ScreenContent>
    </Screen>
  );
}
