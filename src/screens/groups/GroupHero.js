import { InviteHero } from './InviteHero';
import { StatTile, StatTileRow } from '../../components/ui/StatTile';

export function GroupHero({ group, liveCount }) {
  return (
    <InviteHero group={group}>
      <StatTileRow>
        <StatTile label="Members" value={group.member_count} />
        <StatTile label="Matches" value={group.match_count} />
        <StatTile label="Live" value={liveCount} color={liveCount > 0 ? 'success' : 'text'} />
      </StatTileRow>
    </InviteHero>
  );
}
