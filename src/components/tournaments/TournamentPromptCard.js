import { useNavigation } from '@react-navigation/native';

import { NextStepAction } from './NextStepAction';
import { describeNextStep } from '../../utils/tournamentLabels';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Decoration, Row } from '../ui/Layout';
import { RowText } from '../ui/RowText';
import { Touchable } from '../ui/Touchable';

/** `prompt` is an item of `useTournamentPrompts`. */
export function TournamentPromptCard({ prompt }) {
  const navigation = useNavigation();
  const { title, subtitle } = describeNextStep(prompt);
  const details = [prompt.name, prompt.state === 'inviting' ? prompt.group_name : subtitle];
  return (
    <Card>
      <Touchable
        label={[title, ...details].join(', ')}
        hitSlop={8}
        onPress={() => navigation.navigate('Tournament', { tournamentId: prompt.id })}
      >
        <Row>
          <Decoration>
            <IconCircle icon="tournament" tone="highlight" size={36} />
          </Decoration>
          <RowText title={title} subtitle={details.join('\n')} numberOfLines={3} />
          <Decoration>
            <Icon name="chevronRight" color="secondaryText" />
          </Decoration>
        </Row>
      </Touchable>
      <NextStepAction tournament={prompt} isCompact />
    </Card>
  );
}
