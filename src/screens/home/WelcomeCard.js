import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { CardRow } from '../../components/ui/Card';
import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column } from '../../components/ui/Layout';
import { RowText } from '../../components/ui/RowText';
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
  const navigation = useNavigation();
  return (
    <>
      <HeroCard>
        <HeroText
          label="No groups yet"
          title="Rack ’em up"
          subtitle="Start a group for the people you play with, or join theirs with a code."
        />
        <Column gap="sm">
          <Button
            label="Create group"
            icon="add"
            onPress={() => navigation.navigate('CreateGroup')}
          />
          <Button
            label="Join with code"
            icon="joinCode"
            variant="secondary"
            onPress={() => navigation.navigate('JoinGroup')}
          />
        </Column>
      </HeroCard>
      <SectionTitle>What a group gets</SectionTitle>
      <View>
        {FEATURES.map(({ icon, tone, title, subtitle }, index) => (
          <CardRow key={icon} index={index} count={FEATURES.length}>
            <IconCircle icon={icon} tone={tone} />
            <RowText title={title} subtitle={subtitle} />
          </CardRow>
        ))}
      </View>
    </>
  );
}
