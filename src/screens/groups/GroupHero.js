import { InviteHero } from './InviteHero';
import { Row } from '../../components/ui/Layout';
import { StatTile } from '../../components/ui/StatTile';

export function GroupHero({ group, liveCount }) {
  return (
    <InviteHero group={group}>
      <Row gap="sm">
        <StatTile label="Members" value={group.member_count} />
        <StatTile label="Matches" value={group.match_count} />
        <StatTile label="Live" value={liveCount} color={liveCount > 0 ? 'success' : 'text'} />
      </Row>
    </InviteHero>
  );
}
