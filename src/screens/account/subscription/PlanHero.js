import { View } from 'react-native';

import { describeCurrentPlan, LIMITS } from './planText';
import { AppText } from '../../../components/ui/AppText';
import { HeroCard, HeroText } from '../../../components/ui/HeroCard';
import { Row } from '../../../components/ui/Layout';
import { createStylesHook } from '../../../hooks/useTheme';
import { radii } from '../../../styles/tokens';

/** Says why the screen opened or, without a `reason`, which plan the profile has. */
export function PlanHero({ profile, currentPlan, reason }) {
  const limit = LIMITS[reason];
  return (
    <HeroCard>
      {limit?.describe ? (
        <HeroText label="Subscription required" {...limit.describe(currentPlan[limit.field])} />
      ) : (
        <HeroText label="Your plan" {...describeCurrentPlan(profile)} />
      )}
      {currentPlan.max_match_count !== null && (
        <FreeMatchMeter
          remainingCount={profile.free_matches_left}
          totalCount={currentPlan.max_match_count}
        />
      )}
    </HeroCard>
  );
}

function FreeMatchMeter({ remainingCount, totalCount }) {
  const styles = useStyles();
  return (
    <Row style={styles.meter}>
      <Row gap="xs">
        {Array.from({ length: totalCount }, (_, index) => (
          <View key={index} style={[styles.pip, index < remainingCount && styles.filledPip]} />
        ))}
      </Row>
      <AppText variant="captionStrong" color={remainingCount ? 'text' : 'highlight'}>
        {`${remainingCount} of ${totalCount} free matches left`}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  meter: { flexWrap: 'wrap' },
  pip: { width: 20, height: 8, borderRadius: radii.pill, backgroundColor: colors.elevatedSurface },
  filledPip: { backgroundColor: colors.primary },
}));
