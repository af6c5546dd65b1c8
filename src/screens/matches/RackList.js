import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { CardRow } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Figure } from '../../components/ui/Figure';
import { Decoration, Row } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { SPECIAL_EVENTS } from '../../config/specialEvents';
import { describeSpecialEvent } from '../../utils/matchLabels';
import { getSidesFrom } from '../../utils/matchSides';

function listRows(match) {
  const rows = match.racks.map((rack, index) => {
    const playedRacks = match.racks.slice(0, index + 1);
    const scoreA = playedRacks.filter(({ winner_id }) => winner_id === match.player_a.id).length;
    const score = `${scoreA}–${playedRacks.length - scoreA}`;
    return { number: rack.seq, winnerId: rack.winner_id, kind: rack.kind, score };
  });
  if (!match.by_default || !match.winner_id) return rows;
  const score = `${match.score_a}–${match.score_b}`;
  return [...rows, { number: '–', winnerId: match.winner_id, kind: 'default', score }];
}

/** Each rack's winner and special event with the running score, and the default if there is one. */
export function RackList({ match }) {
  const rows = listRows(match);
  return (
    <View>
      {rows.map(({ number, winnerId, kind, score }, index) => {
        const [winner] = getSidesFrom(match, winnerId);
        const event = SPECIAL_EVENTS[kind];
        return (
          <CardRow key={number} index={index} count={rows.length} accessible style={styles.row}>
            <AppText variant="caption" color="secondaryText" style={styles.number}>
              {number}
            </AppText>
            <Decoration>
              <Monogram name={winner.name} tone={winner.color} size={26} />
            </Decoration>
            <Row gap="xs" style={styles.details}>
              <AppText numberOfLines={1} style={styles.name}>
                {winner.shortName}
              </AppText>
              {event && (
                <Chip
                  icon={event.icon}
                  tone={event.color}
                  label={describeSpecialEvent(match, { kind, winnerId })}
                />
              )}
            </Row>
            <Figure size={20} color="secondaryText">
              {score}
            </Figure>
          </CardRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, gap: 10, paddingVertical: 6 },
  number: { minWidth: 16 },
  name: { flexShrink: 1 },
  details: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between' },
});
