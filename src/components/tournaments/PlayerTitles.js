import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useTitles } from '../../hooks/queries/tournaments';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { describeSetup } from '../../utils/tournamentLabels';
import { Button } from '../ui/Button';
import { CardRow } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Decoration } from '../ui/Layout';
import { RowText } from '../ui/RowText';
import { SectionTitle } from '../ui/SectionTitle';

/** The tournaments that a member has won. It draws nothing for a member without a title. */
export function PlayerTitles({ groupId, profileId }) {
  const navigation = useNavigation();
  const titlesQuery = useTitles(groupId, profileId);
  const titles = titlesQuery.data ?? [];
  if (titles.length === 0) return null;

  return (
    <>
      <SectionTitle>Titles</SectionTitle>
      <View>
        {titles.map((tournament, index) => {
          const details = joinDetails(
            describeSetup(tournament),
            formatTimeAgo(tournament.ended_at),
          );
          return (
            <CardRow
              key={tournament.id}
              index={index}
              count={titles.length}
              label={`${tournament.name}, ${details}`}
              onPress={() => navigation.navigate('Tournament', { tournamentId: tournament.id })}
            >
              <Decoration>
                <IconCircle icon="trophy" tone="highlight" size={36} />
              </Decoration>
              <RowText title={tournament.name} subtitle={details} />
              <Decoration>
                <Icon name="chevronRight" color="secondaryText" />
              </Decoration>
            </CardRow>
          );
        })}
      </View>
      {titlesQuery.hasNextPage && (
        <Button
          label="Show more titles"
          variant="secondary"
          isPending={titlesQuery.isFetchingNextPage}
          onPress={titlesQuery.fetchNextPage}
        />
      )}
    </>
  );
}
