import { useEffect, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { PlanComparison } from './PlanComparison';
import { PlanHero } from './PlanHero';
import { PlanPicker } from './PlanPicker';
import { findSuggestedPlan } from './planText';
import { PurchaseFooter } from './PurchaseFooter';
import { usePurchaseFlow } from './usePurchaseFlow';
import { Button } from '../../../components/ui/Button';
import { Hint } from '../../../components/ui/Hint';
import { Row } from '../../../components/ui/Layout';
import { QueryBoundary } from '../../../components/ui/QueryBoundary';
import { Screen, ScreenContent } from '../../../components/ui/Screen';
import { LEGAL_LINKS } from '../../../config/environment';
import { useOffers, usePlans } from '../../../hooks/queries/billing';
import { useProfile } from '../../../hooks/queries/profile';

const TITLE = 'Subscription';
const SKELETON_HEIGHTS = [140, 110, 290];

/** `route.params.reason` is the plan limit that opened the screen, as a key of `LIMITS`. */
export function SubscriptionScreen({ route }) {
  const plansQuery = usePlans();
  const profileQuery = useProfile();
  const { refetch: refetchProfile } = profileQuery;

  // Matches change the count of free ones without a profile frame.
  useEffect(() => {
    refetchProfile();
  }, [refetchProfile]);

  const emptyQuery = [plansQuery, profileQuery].find((query) => !query.data);
  if (emptyQuery) {
    return (
      <Screen title={TITLE}>
        <QueryBoundary query={emptyQuery} skeletonHeights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }
  return (
    <PlanChooser
      plans={plansQuery.data}
      profile={profileQuery.data}
      reason={route.params?.reason}
    />
  );
}

function PlanChooser({ plans, profile, reason }) {
  const offersQuery = useOffers();
  const flow = usePurchaseFlow();
  const currentPlan = plans.find(({ id }) => id === profile.plan);
  const [planId, setPlanId] = useState(() =>
    reason || profile.plan === 'free'
      ? findSuggestedPlan(plans, { currentPlan, reason }).id
      : profile.plan,
  );

  return (
    <Screen
      title={TITLE}
      actions={
        <Button
          label="Restore"
          accessibilityLabel="Restore purchases"
          variant="text"
          isCompact
          isDisabled={flow.isPurchasing}
          isPending={flow.isRestoring}
          onPress={flow.restorePurchases}
        />
      }
      footer={
        <PurchaseFooter profile={profile} planId={planId} offersQuery={offersQuery} flow={flow} />
      }
    >
      <ScreenContent>
        <PlanHero profile={profile} currentPlan={currentPlan} reason={reason} />
        <PlanPicker offers={offersQuery.data ?? []} selectedPlanId={planId} onSelect={setPlanId} />
        <PlanComparison
          plans={plans}
          currentPlanId={profile.plan}
          selectedPlanId={planId}
          reason={reason}
        />
        <Hint>A group’s limits follow its owner’s plan.</Hint>
        <Row gap="xs" style={styles.links}>
          {LEGAL_LINKS.map(({ label, url }) => (
            <Button
              key={label}
              label={label}
              variant="text"
              isCompact
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </Row>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { flexWrap: 'wrap', justifyContent: 'center' } });
