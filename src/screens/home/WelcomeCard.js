import { AddGroupButtons } from './AddGroupButtons';
import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { IconRows } from '../../components/ui/IconRows';
import { SectionTitle } from '../../components/ui/SectionTitle';

const FEATURES = [
  {
    icon: 'match',
    tone: 'primary',
    title: 'Score live',
    subtitle: 'Two taps a rack, shown on both phones.',
  },
  {
    icon: 'leaderboard',
    tone: 'success',
    title: 'Climb the table',
    subtitle: 'Every confirmed match counts towards Pro.',
  },
  {
    icon: 'tournament',
    tone: 'highlight',
    title: 'Crown a champion',
    subtitle: 'Knockout, double-life or groups.',
  },
];

/** Home's empty state. */
export function WelcomeCard() {
  return (
    <>
      <HeroCard>
        <HeroText
          label="No groups yet"
          title="Rack ’em up"
          subtitle="Start a group for the people you play with, or join theirs with a code."
        />
        <AddGroupButtons isPrimary />
      </HeroCard>
      <SectionTitle>What a group gets</SectionTitle>
      <IconRows rows={FEATURES} />
    </>
  );
}
