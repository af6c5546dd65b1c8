import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { FORMATS } from '../../config/formats';
import { CHIP_BY_ENDED_MATCH_STATE } from '../../config/matchChips';
import { SPECIAL_EVENTS } from '../../config/specialEvents';
import { useDisplayedMatch } from '../../hooks/useDisplayedMatch';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatTimeAgo } from '../../utils/dates';
import { getSidesFrom } from '../../utils/matchSides';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { CardRow } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { Fill, Row, StackingRow } from '../ui/Layout';
import { Monogram } from '../ui/Monogram';

function listSpecialEvents(match) {
  const kinds = [...match.racks.map((rack) => rack.kind), match.by_default && 'default'];
  return Object.keys(SPECIAL_EVENTS)
    .filter((kind) => kinds.includes(kind))
    .map((kind) => SPECIAL_EVENTS[kind]);
}

/** An ended match, as row `index` of `count` in a card. `note` ends its details. */
export function MatchRow({ match: listedMatch, note, index, count }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const lineCount = useIsLargeText() ? 4 : 2;
  const match = useDisplayedMatch(listedMatch);
  const [first, second] = getSidesFrom(match, match.winner_id);
  const verb = match.winner_id ? 'beat' : 'v';
  const score = `${first.score}–${second.score}`;
  const chip = CHIP_BY_ENDED_MATCH_STATE[match.state];
  const events = listSpecialEvents(match);
  const details = joinDetails(
    match.tournament_name || FORMATS[match.format].label,
    formatTimeAgo(match.ended_at ?? match.started_at),
    note,
  );
  const label = [
    `${first.name} ${verb} ${second.name} ${score}`,
    details,
    ...(chip ? [chip] : events).map((item) => item.label),
  ].join(', ');
  const result = (
    <>
      <Row gap="xs">
        {chip ? (
          <Chip {...chip} />
        ) : (
          events.map(({ icon, color }) => <Icon key={icon} name={icon} color={color} size={17} />)
        )}
      </Row>
      <Figure size={24} color={match.state === 'void' ? 'secondaryText' : 'text'}>
        {score}
      </Figure>
    </>
  );

  return (
    <CardRow
      index={index}
      count={count}
      label={label}
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
    >
      <StackingRow trailing={result} style={styles.content}>
        {!isNarrow && <Monogram id={first.id} name={first.name} />}
        <Fill>
          <AppText numberOfLines={lineCount}>
            <AppText variant="bodyStrong">{first.shortName}</AppText>
            <AppText color="secondaryText"> {verb} </AppText>
            {second.shortName}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={lineCount}>
            {details}
          </AppText>
        </Fill>
      </StackingRow>
    </CardRow>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
