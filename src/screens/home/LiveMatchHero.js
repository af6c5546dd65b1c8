import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/ui/Button';
import { LiveChip } from '../../components/ui/Chip';
import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { Row } from '../../components/ui/Layout';
import { FORMATS } from '../../config/formats';
import { useDisplayedMatch } from '../../hooks/useDisplayedMatch';
import { useProfileId } from '../../stores/authStore';
import { describeOwnScore } from '../../utils/matchLabels';
import { joinDetails } from '../../utils/text';

export function LiveMatchHero({ match: listedMatch, groupName }) {
  const navigation = useNavigation();
  const profileId = useProfileId();
  const match = useDisplayedMatch(listedMatch);

  return (
    <HeroCard>
      <Row>
        <LiveChip />
      </Row>
      <HeroText
        label={joinDetails(match.tournament_name || groupName, FORMATS[match.format].label)}
        title={describeOwnScore(match, profileId)}
      />
      <Button
        label="Back to the table"
        trailingIcon="arrowRight"
        onPress={() => navigation.navigate('Match', { matchId: match.id })}
      />
    </HeroCard>
  );
}
