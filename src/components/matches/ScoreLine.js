import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';
import { Fill, Row } from '../ui/Layout';

/** One side's name and score on a line of its own, for large text. */
export function ScoreLine({ side, hasScore = true }) {
  return (
    <Row>
      <Fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {side.shortName}
        </AppText>
      </Fill>
      {hasScore && (
        <Figure size={32} color={side.color}>
          {side.score}
        </Figure>
      )}
    </Row>
  );
}
