import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { InvitationButtons } from './InvitationButtons';
import { ProgressBar } from './ProgressBar';
import { TypeDiagram } from './TypeDiagram';
import { spacing } from '../../styles/tokens';
import { formatTimeAgo } from '../../utils/dates';
import { formatCount, formatOrdinal, joinDetails } from '../../utils/text';
import { describeAnswers, describeProgress, describeSetup } from '../../utils/tournamentLabels';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Decoration, Row } from '../ui/Layout';
import { RowText } from '../ui/RowText';
import { Touchable } from '../ui/Touchable';

function describeViewerStatus({ viewer, state }) {
  if (viewer?.final_rank) return `You came ${formatOrdinal(viewer.final_rank)}`;
  if (viewer?.is_withdrawn) return 'You withdrew';
  return state === 'running' && viewer?.seed ? 'You’re in' : null;
}

function describeState(tournament) {
  const playerCount = formatCount(tournament.entrant_count, 'player');
  const viewerStatus = describeViewerStatus(tournament);
  switch (tournament.state) {
    case 'inviting':
      return { chip: { label: 'Inviting', tone: 'primary' }, details: describeAnswers(tournament) };
    case 'running':
      return {
        chip: { label: 'Under way', tone: 'success', hasDot: true },
        details: joinDetails(describeProgress(tournament), viewerStatus ?? playerCount),
      };
    case 'finished':
      return {
        chip: { label: tournament.champion_name, tone: 'highlight', icon: 'trophy' },
        details: joinDetails(formatTimeAgo(tournament.ended_at), viewerStatus ?? playerCount),
      };
    default:
      return { chip: { label: 'Cancelled' }, details: formatTimeAgo(tournament.ended_at) };
  }
}

/** A tournament's summary, which opens it. */
export function TournamentCard({ tournament }) {
  const navigation = useNavigation();
  const { id, name, state, progress, viewer } = tournament;
  const { chip, details } = describeState(tournament);
  const setup = describeSetup(tournament);
  const status = state === 'finished' ? `Won by ${chip.label}` : chip.label;

  return (
    <Card>
      <Touchable
        label={[name, setup, status, details].join(', ')}
        hitSlop={spacing.md}
        onPress={() => navigation.navigate('Tournament', { tournamentId: id })}
        style={styles.summary}
      >
        <Row>
          <Decoration>
            <TypeDiagram type={tournament.type} size={46} />
          </Decoration>
          <RowText title={name} subtitle={setup} numberOfLines={3} />
          <Decoration>
            <Icon name="chevronRight" color="secondaryText" />
          </Decoration>
        </Row>
        {state === 'running' && <ProgressBar value={progress.played} total={progress.total} />}
        <Row gap="sm" style={styles.status}>
          <Chip {...chip} />
          <AppText variant="caption" color="secondaryText" style={styles.details}>
            {details}
          </AppText>
        </Row>
      </Touchable>
      {viewer?.invitation_state === 'pending' && (
        <InvitationButtons key={id} tournamentId={id} isCompact />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  details: { flexShrink: 1 },
  status: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
