import { useNavigation } from '@react-navigation/native';

import { FORMATS } from '../../config/formats';
import { useStandingChanges } from '../../hooks/queries/stats';
import { saveLeaderboardSelection } from '../../hooks/useLeaderboardSelection';
import { useProfileId } from '../../stores/authStore';
import { describeStanding, describeStandingChange } from '../../utils/statsLabels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Decoration, Fill, Row } from '../ui/Layout';
import { Skeleton } from '../ui/Skeleton';

/** What a confirmed match changed for the viewer, who played in it. It opens that leaderboard. */
export function StandingChangeCard({ match }) {
  const navigation = useNavigation();
  const profileId = useProfileId();
  const changesQuery = useStandingChanges(match);

  if (changesQuery.isPending) return <Skeleton heights={[87]} />;
  if (!changesQuery.data) {
    return (
      <Banner title="Your rank didn’t load" message={changesQuery.error.message}>
        <Button label="Retry" variant="secondary" isCompact onPress={changesQuery.refetch} />
      </Banner>
    );
  }

  const change = changesQuery.data.find((item) => item.profile_id === profileId);
  if (!change) return null;
  const { title, icon, tone } = describeStandingChange(change);
  const standing = joinDetails(describeStanding(change), FORMATS[match.format].label);

  function openLeaderboard() {
    saveLeaderboardSelection(match.group_id, { format: match.format, division: change.division });
    navigation.navigate('Group', { groupId: match.group_id, screen: 'Leaderboard' }, { pop: true });
  }

  return (
    <Card label={`What changed for you: ${title}, ${standing}`} onPress={openLeaderboard}>
      <Row>
        <Decoration>
          <IconCircle icon={icon} tone={tone} size={48} />
        </Decoration>
        <Fill>
          <AppText variant="label" color="secondaryText">
            What changed for you
          </AppText>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {standing}
          </AppText>
        </Fill>
        <Icon name="chevronRight" color="secondaryText" />
      </Row>
    </Card>
  );
}
