import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { Figure } from '../../components/ui/Figure';
import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { Column, Row } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { getSides } from '../../utils/matchSides';

/** Both players around the score. `getChip(side)` returns a player's `Chip` props, or null. */
export function MatchHero({ match, label, title, getChip = () => null }) {
  const [sideA, sideB] = getSides(match);
  const hasStarted = match.started_at !== null;
  return (
    <HeroCard>
      <HeroText label={label} title={title} align="center" />
      <Row gap="xs" style={styles.players}>
        <Player side={sideA} chip={getChip(sideA)} />
        <Figure size={hasStarted ? 64 : 40} color={hasStarted ? 'text' : 'secondaryText'}>
          {hasStarted ? `${sideA.score}–${sideB.score}` : 'VS'}
        </Figure>
        <Player side={sideB} chip={getChip(sideB)} />
      </Row>
    </HeroCard>
  );
}

function Player({ side, chip }) {
  return (
    <Column gap="xs" style={styles.player}>
      <Monogram name={side.name} tone={side.color} size={52} />
      <AppText variant="bodyStrong" align="center" numberOfLines={1}>
        {side.shortName}
      </AppText>
      {chip && <Chip {...chip} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  players: { marginHorizontal: -8 },
  player: { flex: 1, alignItems: 'center', alignSelf: 'flex-start' },
});
