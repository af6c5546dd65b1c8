import { StyleSheet } from 'react-native';

import { PlayerLink } from '../../components/stats/PlayerLink';
import { AppText } from '../../components/ui/AppText';
import { Figure } from '../../components/ui/Figure';
import { HeroCard } from '../../components/ui/HeroCard';
import { Icon } from '../../components/ui/Icon';
import { Fill, Row, StackingRow } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatStreak, formatWinRate } from '../../utils/statsLabels';
import { formatCount } from '../../utils/text';

function describeLead(leader, jointLeaders) {
  if (jointLeaders.length === 1) return `Level with ${jointLeaders[0].display_name}`;
  if (jointLeaders.length > 1) return `Level with ${jointLeaders.length} others`;
  if (leader.current_streak > 1) return `${formatStreak(leader.current_streak)} in a row`;
  return `${formatCount(leader.won, 'win')} from ${formatCount(leader.played, 'match', 'matches')}`;
}

export function LeaderHero({ groupId, rows: [leader, ...otherRows] }) {
  const isNarrow = useIsNarrow();
  const jointLeaders = otherRows.filter((row) => row.rank === 1);
  const heading = jointLeaders.length > 0 ? 'Joint top' : 'Top of the table';
  const lead = describeLead(leader, jointLeaders);

  return (
    <PlayerLink
      groupId={groupId}
      profileId={leader.profile_id}
      label={`${heading}: ${leader.display_name}, ${formatWinRate(leader)}, ${lead}`}
    >
      <HeroCard>
        <StackingRow trailing={<Figure size={44}>{formatWinRate(leader)}</Figure>}>
          {!isNarrow && <Monogram name={leader.display_name} tone="highlight" size={56} />}
          <Fill>
            <Row gap="xs">
              <Icon name="crown" size={13} color="highlight" />
              <AppText
                variant="label"
                color="highlight"
                maxFontSizeMultiplier={1.5}
                style={styles.heading}
              >
                {heading}
              </AppText>
            </Row>
            <AppText variant="heading">{leader.display_name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {lead}
            </AppText>
          </Fill>
        </StackingRow>
      </HeroCard>
    </PlayerLink>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 } });
