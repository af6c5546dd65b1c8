import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '../../../services/toast';
import { useProfileId } from '../../../stores/authStore';
import { describeSpecialEvent } from '../../../utils/matchLabels';
import { getActorName, getSides } from '../../../utils/matchSides';

/** Returns the special event that `match` has and `previousMatch` had not, or null. */
function findNewSpecialEvent(previousMatch, match) {
  if (match.by_default && !previousMatch.by_default && match.winner_id) {
    return { key: `default-${match.revision}`, kind: 'default', winnerId: match.winner_id };
  }
  const rack = match.racks.findLast(
    ({ seq, kind }) => kind !== 'normal' && previousMatch.racks[seq - 1]?.kind !== kind,
  );
  return rack ? { key: rack.client_id, kind: rack.kind, winnerId: rack.winner_id } : null;
}

function announceScore(match, eventTitle) {
  const scores = getSides(match).map((side) => `${side.shortName} ${side.score}`);
  AccessibilityInfo.announceForAccessibility([eventTitle, ...scores].filter(Boolean).join(', '));
  if (eventTitle || match.winner_id) {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  } else {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  }
}

function reportRemoteUndo(previousMatch, match, profileId) {
  const rack = match.last_undone_rack;
  if (!rack || rack.id === previousMatch.last_undone_rack?.id || rack.undone_by === profileId)
    return;
  showToast({
    title: `${getActorName(match, rack.undone_by)} undid rack ${rack.seq}`,
    message: `It had gone to ${getActorName(match, rack.winner_id)}.`,
    icon: 'undo',
  });
}

/** Reacts to score changes with haptics and announcements, and returns the event to flash. */
export function useScoreFeedback(match) {
  const profileId = useProfileId();
  const previousMatchRef = useRef(match);
  const [specialEvent, setSpecialEvent] = useState(null);

  useEffect(() => {
    const previousMatch = previousMatchRef.current;
    previousMatchRef.current = match;

    const event = findNewSpecialEvent(previousMatch, match);
    const title = event && describeSpecialEvent(match, event);
    const hasScoreChanged =
      match.score_a !== previousMatch.score_a || match.score_b !== previousMatch.score_b;
    if (event) setSpecialEvent({ ...event, winnerName: getActorName(match, event.winnerId) });
    if (event || hasScoreChanged) announceScore(match, title);
    reportRemoteUndo(previousMatch, match, profileId);
  }, [match, profileId]);

  return { specialEvent, clearSpecialEvent: () => setSpecialEvent(null) };
}
