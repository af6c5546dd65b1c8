import { StyleSheet, View } from 'react-native';

import { ScoreLine } from '../../components/matches/ScoreLine';
import { PlayerLink } from '../../components/stats/PlayerLink';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { Figure } from '../../components/ui/Figure';
import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { Column, Row } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { MIN_TOUCH_SIZE } from '../../styles/tokens';
import { getSides } from '../../utils/matchSides';
import { formatCount } from '../../utils/text';

/** Both players and the score. `getChip(side)` returns a player's `Chip` props, or null. */
export function MatchHero({ match, label, title, getChip = () => null }) {
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return (
      <HeroCard>
        <HeroText label={label} title={title} />
        <PlayerLines match={match} getChip={getChip} />
      </HeroCard>
    );
  }
  return (
    <HeroCard>
      <HeroText label={label} title={title} align="center" />
      <PlayerColumns match={match} getChip={getChip} />
    </HeroCard>
  );
}

function PlayerColumns({ match, getChip }) {
  const [sideA, sideB] = getSides(match);
  const scoreSize = useIsNarrow() ? 48 : 64;
  const hasStarted = match.started_at !== null;
  return (
    <Row gap="xs" style={styles.players}>
      <PlayerColumn groupId={match.group_id} side={sideA} chip={getChip(sideA)} />
      <Figure size={hasStarted ? scoreSize : 40} color={hasStarted ? 'text' : 'secondaryText'}>
        {hasStarted ? `${sideA.score}–${sideB.score}` : 'VS'}
      </Figure>
      <PlayerColumn groupId={match.group_id} side={sideB} chip={getChip(sideB)} />
    </Row>
  );
}

function PlayerColumn({ groupId, side, chip }) {
  return (
    <Column gap="xs" style={styles.player}>
      <SideLink groupId={groupId} side={side}>
        <Column gap="xs" style={styles.identity}>
          <Monogram name={side.name} tone={side.color} size={52} />
          <AppText variant="bodyStrong" align="center" numberOfLines={1}>
            {side.shortName}
          </AppText>
        </Column>
      </SideLink>
      {chip && <Chip {...chip} />}
    </Column>
  );
}

function PlayerLines({ match, getChip }) {
  const hasStarted = match.started_at !== null;
  return getSides(match).map((side) => {
    const chip = getChip(side);
    return (
      <View key={side.id}>
        <SideLink groupId={match.group_id} side={side} hasScore={hasStarted}>
          <ScoreLine side={side} hasScore={hasStarted} />
        </SideLink>
        {chip && (
          <Row>
            <Chip {...chip} />
          </Row>
        )}
      </View>
    );
  });
}

/** Opens the side's stats. A former member has none. With `hasScore`, the label has the score. */
function SideLink({ groupId, side, hasScore = false, children }) {
  if (!side.isMember) return children;
  return (
    <PlayerLink
      groupId={groupId}
      profileId={side.id}
      label={hasScore ? `${side.name}, ${formatCount(side.score, 'rack')}` : `${side.name}’s stats`}
      style={styles.link}
    >
      {children}
    </PlayerLink>
  );
}

const styles = StyleSheet.create({
  players: { marginHorizontal: -8 },
  player: { flex: 1, alignItems: 'center', alignSelf: 'flex-start' },
  link: { alignSelf: 'stretch', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  identity: { alignSelf: 'stretch', alignItems: 'center', paddingHorizontal: 4 },
});
