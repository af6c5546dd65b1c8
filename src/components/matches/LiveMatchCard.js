import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ScoreLine } from './ScoreLine';
import { useDisplayedMatch } from '../../hooks/useDisplayedMatch';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { describeMatchContext } from '../../utils/matchLabels';
import { getSides } from '../../utils/matchSides';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LiveChip } from '../ui/Chip';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Layout';
import { Monogram } from '../ui/Monogram';

export function LiveMatchCard({ match: listedMatch }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const match = useDisplayedMatch(listedMatch);
  const [sideA, sideB] = getSides(match);
  return (
    <Card
      label={`Live: ${sideA.name} ${sideA.score}, ${sideB.name} ${sideB.score}`}
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
      style={styles.card}
    >
      <Row>
        <LiveChip />
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={isLargeText ? 4 : 2}
          style={styles.text}
        >
          {describeMatchContext(match)}
        </AppText>
      </Row>
      {isLargeText ? (
        <>
          <ScoreLine side={sideA} />
          <ScoreLine side={sideB} />
        </>
      ) : (
        <ScoreRow sideA={sideA} sideB={sideB} />
      )}
    </Card>
  );
}

function ScoreRow({ sideA, sideB }) {
  return (
    <Row gap="sm">
      <Player side={sideA} />
      <Row gap="sm">
        <Figure size={40} color={sideA.color}>
          {sideA.score}
        </Figure>
        <Figure size={28} color="secondaryText">
          –
        </Figure>
        <Figure size={40} color={sideB.color}>
          {sideB.score}
        </Figure>
      </Row>
      <Player side={sideB} style={styles.reversed} />
    </Row>
  );
}

function Player({ side, style }) {
  const isNarrow = useIsNarrow();
  return (
    <Row gap="sm" style={[styles.player, style]}>
      {!isNarrow && <Monogram name={side.name} tone={side.color} />}
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
        {side.shortName}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  player: { flex: 1 },
  reversed: { flexDirection: 'row-reverse' },
  text: { flexShrink: 1 },
});
