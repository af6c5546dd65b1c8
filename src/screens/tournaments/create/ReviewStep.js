import { HeroCard, HeroText } from '../../../components/ui/HeroCard';
import { Hint } from '../../../components/ui/Hint';
import { IconRows } from '../../../components/ui/IconRows';
import { QueryPlaceholder } from '../../../components/ui/QueryBoundary';
import { ScreenContent } from '../../../components/ui/Screen';
import { StatTile, StatTileRow } from '../../../components/ui/StatTile';
import { FORMATS } from '../../../config/formats';
import { SEEDINGS, TOURNAMENT_TYPES } from '../../../config/tournaments';
import { useTournamentPreview } from '../../../hooks/queries/tournaments';
import { formatCount } from '../../../utils/text';

/** Returns, for example, "2 groups of 4 and 1 group of 3". */
function describeGroups(groupSizes) {
  const countGroups = (size) => groupSizes.filter((groupSize) => groupSize === size).length;
  return [...new Set(groupSizes)]
    .map((size) => `${formatCount(countGroups(size), 'group')} of ${size}`)
    .join(' and ');
}

function listFacts(preview, { seeding }) {
  const { bye_count: byeCount, group_sizes: groupSizes } = preview;
  return [
    groupSizes.length > 0 && {
      icon: 'members',
      title: describeGroups(groupSizes),
      subtitle: `${preview.qualifier_count} players go through to the knockout.`,
    },
    {
      icon: 'bracket',
      title: `A bracket of ${preview.bracket_size}`,
      subtitle:
        byeCount > 0
          ? `${formatCount(byeCount, 'player gets', 'players get')} a bye through the first round.`
          : 'Nobody needs a bye.',
    },
    preview.has_possible_decider && {
      icon: 'life',
      title: 'Perhaps one more match',
      subtitle: 'A decider is played if the lower bracket’s winner takes the final.',
    },
    {
      icon: 'leaderboard',
      title: SEEDINGS[seeding].label,
      subtitle: SEEDINGS[seeding].description,
    },
  ].filter(Boolean);
}

export function ReviewStep({ header, draft }) {
  const entrantCount = draft.entrant_ids.length;
  const previewQuery = useTournamentPreview({
    type: draft.type,
    entrant_count: entrantCount,
    group_size: draft.group_size,
  });
  const preview = previewQuery.data;
  const facts = preview && listFacts(preview, draft);

  return (
    <ScreenContent>
      {header}
      <HeroCard>
        <HeroText
          label={TOURNAMENT_TYPES[draft.type].label}
          title={draft.name.trim()}
          subtitle={FORMATS[draft.format].label}
        />
        <StatTileRow>
          <StatTile label="Players" value={entrantCount} />
          <StatTile label="Matches" value={preview?.match_count ?? '–'} />
          <StatTile label="Byes" value={preview?.bye_count ?? '–'} />
        </StatTileRow>
      </HeroCard>
      {facts ? (
        <IconRows rows={facts} />
      ) : (
        <QueryPlaceholder query={previewQuery} skeletonHeights={[118]} />
      )}
      <Hint>These numbers hold if everyone accepts.</Hint>
    </ScreenContent>
  );
}
