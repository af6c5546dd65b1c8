import { useNavigation } from '@react-navigation/native';

import { RequestAnswerButtons } from './RequestAnswerButtons';
import { useProfileId } from '../../stores/authStore';
import { formatTimeAgo } from '../../utils/dates';
import { getSidesFrom } from '../../utils/matchSides';
import { joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Decoration, Row } from '../ui/Layout';
import { Monogram } from '../ui/Monogram';
import { RowText } from '../ui/RowText';

/** `prompt` is an item of `useMatchPrompts`. */
export function MatchPromptCard({ prompt: { match, group, title, action } }) {
  const navigation = useNavigation();
  const [, opponent] = getSidesFrom(match, useProfileId());
  const openMatch = () => navigation.navigate('Match', { matchId: match.id });
  const subtitle = joinDetails(group?.name, formatTimeAgo(match.ended_at ?? match.created_at));
  const summary = (
    <Row>
      <Decoration>
        <Monogram id={opponent.id} name={opponent.name} />
      </Decoration>
      <RowText title={title} subtitle={subtitle} />
      {!action && <Icon name="chevronRight" color="secondaryText" />}
    </Row>
  );

  if (!action) {
    return (
      <Card label={title} onPress={openMatch}>
        {summary}
      </Card>
    );
  }
  return (
    <Card>
      {summary}
      {action === 'answer' ? (
        <RequestAnswerButtons matchId={match.id} isCompact onAccepted={openMatch} />
      ) : (
        <Button label={action} isCompact onPress={openMatch} />
      )}
    </Card>
  );
}
