import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Figure } from '../../../components/ui/Figure';
import { Decoration, Fill, Row } from '../../../components/ui/Layout';
import { Monogram } from '../../../components/ui/Monogram';
import { OptionRow } from '../../../components/ui/OptionRow';
import { Sheet } from '../../../components/ui/Sheet';
import { SPECIAL_EVENTS } from '../../../config/specialEvents';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { showToast } from '../../../services/toast';
import { getDisplayedRacks, useMatchStore } from '../../../stores/matchStore';
import { enqueueRack } from '../../../stores/rackQueue';
import { spacing } from '../../../styles/tokens';
import { getActorName, getSides, getSidesFrom } from '../../../utils/matchSides';
import { reportSaveFailure } from '../reportSaveFailure';

function describeRackEntry(match, rack) {
  const scorerName = getActorName(match, rack.entered_by);
  return `${scorerName} just recorded rack ${rack.seq} for ${getActorName(match, rack.winner_id)}`;
}

/** Records the next rack for `winnerId`. It closes if another phone changes the racks first. */
export function RackSheet({ match, winnerId, recentRemoteRack, onClose }) {
  const [seq] = useState(match.racks.length + 1);
  const [rackToAcknowledge, setRackToAcknowledge] = useState(recentRemoteRack);
  // The sheet stays pressable during its closing animation.
  const isClosingRef = useRef(false);
  const [winner, loser] = getSidesFrom(match, winnerId);
  const nextScores = getSides(match).map((side) => side.score + (side.id === winnerId ? 1 : 0));

  function closeSheet() {
    isClosingRef.current = true;
    onClose();
  }

  const closeIfRacksChanged = useEffectEvent((state) => {
    const racks = getDisplayedRacks(state, match.id);
    if (isClosingRef.current || racks.length === seq - 1) return;
    closeSheet();
    if (racks.length >= seq) {
      const title = describeRackEntry(match, racks[seq - 1]);
      showToast({ title, message: 'Nothing was added from this phone.', icon: 'sync' });
    }
  });
  // A subscription also sees the deciding rack, which unmounts the scoreboard before any effect.
  useEffect(() => useMatchStore.subscribe((state) => closeIfRacksChanged(state)), []);

  function recordRack(kind) {
    if (isClosingRef.current) return;
    closeSheet();
    enqueueRack(match.id, { winnerId, kind, seq }).catch(reportSaveFailure);
  }

  return (
    <Sheet label={`Rack ${seq}`} onClose={closeSheet}>
      <Row style={styles.header}>
        <Decoration>
          <Monogram name={winner.name} tone={winner.color} size={44} />
        </Decoration>
        <Fill>
          <AppText variant="label" color="secondaryText">
            Rack {seq}
          </AppText>
          <AppText role="heading" variant="heading">
            {winner.shortName} takes it
          </AppText>
        </Fill>
        <Figure size={32} color="secondaryText">
          {nextScores.join('–')}
        </Figure>
      </Row>
      {rackToAcknowledge ? (
        <>
          <Banner
            icon="sync"
            title={describeRackEntry(match, rackToAcknowledge)}
            message="Is this a different rack?"
          />
          <Button
            label="Yes, add another rack"
            variant="secondary"
            onPress={() => setRackToAcknowledge(null)}
          />
          <Button label="No, it’s the same rack" onPress={closeSheet} />
        </>
      ) : (
        <RackKindOptions loserName={loser.shortName} onSelect={recordRack} />
      )}
    </Sheet>
  );
}

function RackKindOptions({ loserName, onSelect }) {
  // Large text makes the sheet scroll, and the usual choice must stay in view.
  const isLargeText = useIsLargeText();
  const wonRackButton = (
    <Button
      label="Won rack"
      icon="check"
      style={styles.wonRack}
      onPress={() => onSelect('normal')}
    />
  );
  const options = [
    { kind: 'golden_break', description: 'Potted the black on the break' },
    { kind: 'whitewash', description: `${loserName} didn’t pot a ball` },
    {
      kind: 'black_ball_loss',
      prefix: 'Opponent ',
      description: `${loserName} fouled on the black`,
    },
  ];
  return (
    <>
      {isLargeText && wonRackButton}
      {options.map(({ kind, prefix = '', description }) => (
        <OptionRow
          key={kind}
          icon={SPECIAL_EVENTS[kind].icon}
          tone={SPECIAL_EVENTS[kind].color}
          label={`${prefix}${SPECIAL_EVENTS[kind].label}`}
          description={description}
          onPress={() => onSelect(kind)}
        />
      ))}
      {!isLargeText && wonRackButton}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  wonRack: { minHeight: 68, marginTop: spacing.xs },
});
