import { StyleSheet } from 'react-native';

import { PlayerLink } from '../../components/stats/PlayerLink';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { Figure } from '../../components/ui/Figure';
import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { Column, Row } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { getSides } from '../../utils/matchSides';

/** Both players around the score. `getChip(side)` returns a player's `Chip` props, or null. */
export function MatchHero({ match, label, title, getChip = () => null }) {
  const [sideA, sideB] = getSides(match);
  const scoreSize = useIsNarrow() ? 48 : 64;
  const hasStarted = match.started_at !== null;
  return (
    <HeroCard>
      <HeroText label={label} title={title} align="center" />
      <Row gap="xs" style={styles.players}>
        <Player groupId={match.group_id} side={sideA} chip={getChip(sideA)} />
        <Figure size={hasStarted ? scoreSize : 40} color={hasStarted ? 'text' : 'secondaryText'}>
          {hasStarted ? `${sideA.score}–${sideB.score}` : 'VS'}
        </Figure>
        <Player groupId={match.group_id} side={sideB} chip={getChip(sideB)} />
      </Row>
    </HeroCard>
  );
}

function Player({ groupId, side, chip }) {
  const identity = (
    <Column gap="xs" style={styles.identity}>
      <Monogram name={side.name} tone={side.color} size={52} />
      <AppText variant="bodyStrong" align="center" numberOfLines={1}>
        {side.shortName}
      </AppText>
    </Column>
  );
  return (
    <Column gap="xs" style={styles.player}>
      {side.isMember ? (
        <PlayerLink
          groupId={groupId}
          profileId={side.id}
          label={`${side.name}’s stats`}
          style={styles.link}
        >
          {identity}
        </PlayerLink>
      ) : (
        identity
      )}
      {chip && <Chip {...chip} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  players: { marginHorizontal: -8 },
  player: { flex: 1, alignItems: 'center', alignSelf: 'flex-start' },
  link: { alignSelf: 'stretch' },
  identity: { alignSelf: 'stretch', alignItems: 'center', paddingHorizontal: 4 },
});
