import { Share, StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Figure } from '../../components/ui/Figure';
import { HeroCard } from '../../components/ui/HeroCard';
import { Fill, Row } from '../../components/ui/Layout';
import { StatTile } from '../../components/ui/StatTile';
import { formatJoinCode } from '../../utils/joinCodes';

export function GroupHero({ group, liveCount }) {
  const message = `Join ${group.name} on Chalkup with the code ${group.join_code}`;
  return (
    <HeroCard>
      <Row>
        <Fill>
          <AppText variant="label" color="secondaryText">
            Join code
          </AppText>
          <Figure size={32} selectable style={styles.code}>
            {formatJoinCode(group.join_code)}
          </Figure>
        </Fill>
        <Button
          label="Invite"
          icon="share"
          variant="secondary"
          isCompact
          onPress={() => Share.share({ message })}
        />
      </Row>
      <Row gap="sm">
        <StatTile label="Members" value={group.member_count} />
        <StatTile label="Matches" value={group.match_count} />
        <StatTile label="Live" value={liveCount} color={liveCount > 0 ? 'success' : 'text'} />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
