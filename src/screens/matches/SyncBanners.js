import { StyleSheet } from 'react-native';

import { reportSaveFailure } from './reportSaveFailure';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMatchQueue } from '../../hooks/useMatchQueue';
import { useProfileId } from '../../stores/authStore';
import { useIsOffline } from '../../stores/networkStore';
import { addMergedRack, dismissMergedRack } from '../../stores/rackQueue';
import { getActorName } from '../../utils/matchSides';
import { listUncountedRacks } from '../../utils/rackReplay';
import { formatCount } from '../../utils/text';

function describeQueue(operations) {
  const rackCount = listUncountedRacks(operations).length;
  if (rackCount > 0) {
    const subject = rackCount === 1 ? 'It' : 'They';
    return `${formatCount(rackCount, 'rack')} saved on this phone. ${subject} will sync.`;
  }
  return operations.length > 0
    ? 'Your undo is saved on this phone. It will sync.'
    : 'The score will catch up when you’re back.';
}

/** The offline banner, and a notice for each rack that another phone had already recorded. */
export function SyncBanners({ match }) {
  const isOffline = useIsOffline();
  const { operations, mergedRacks } = useMatchQueue(match.id);
  return (
    <>
      {isOffline && (
        <Banner
          icon="offline"
          title="Offline – scoring paused"
          message={describeQueue(operations)}
        />
      )}
      {mergedRacks.map((mergedRack) => (
        <MergedRackBanner key={mergedRack.clientId} match={match} mergedRack={mergedRack} />
      ))}
    </>
  );
}

function MergedRackBanner({ match, mergedRack }) {
  const profileId = useProfileId();
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  const { enteredBy, seq, winnerId } = mergedRack;
  const scorerName = enteredBy === profileId ? 'You' : getActorName(match, enteredBy);
  return (
    <Banner
      tone="primary"
      icon="sync"
      title={`${scorerName} had already recorded rack ${seq}`}
      message={`It counts once, for ${getActorName(match, winnerId)}.`}
    >
      <Container gap="sm">
        {match.state === 'live' && (
          <Button
            label="Add as another rack"
            variant="secondary"
            isCompact
            onPress={() => addMergedRack(match.id, mergedRack).catch(reportSaveFailure)}
            style={!isLargeText && styles.addButton}
          />
        )}
        <Button
          label="Got it"
          isCompact
          onPress={() => dismissMergedRack(match.id, mergedRack).catch(reportSaveFailure)}
        />
      </Container>
    </Banner>
  );
}

const styles = StyleSheet.create({ addButton: { flex: 1 } });
