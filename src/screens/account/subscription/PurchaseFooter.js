import { formatPeriod } from './planText';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Hint } from '../../../components/ui/Hint';
import { PLAN_NAMES, STORE_NAMES } from '../../../config/plans';
import { useSyncEntitlement } from '../../../hooks/queries/billing';
import { useOnResume } from '../../../hooks/useOnResume';
import { useServices } from '../../../hooks/useServices';
import { useIsOffline } from '../../../stores/networkStore';

/** The primary action for the selected plan: buy it, or manage it if it is the current one. */
export function PurchaseFooter({ profile, planId, offersQuery, flow }) {
  const { billing } = useServices();
  const store = profile.subscription?.store ?? billing.store;

  return (
    <>
      {flow.notice && <Banner {...flow.notice} />}
      {store !== billing.store ? (
        // Buying here as well would charge the player twice.
        <Hint>{`You subscribed through ${STORE_NAMES[store]}. Change or cancel it there.`}</Hint>
      ) : planId === profile.plan ? (
        <ManageButton />
      ) : (
        <PurchaseButton profile={profile} planId={planId} offersQuery={offersQuery} flow={flow} />
      )}
    </>
  );
}

function ManageButton() {
  const { billing } = useServices();
  const syncEntitlement = useSyncEntitlement({ isForced: true });
  useOnResume(syncEntitlement);

  return (
    <>
      <Button
        label="Manage subscription"
        variant="secondary"
        trailingIcon="externalLink"
        onPress={() => billing.manageSubscription().then(() => syncEntitlement())}
      />
      <Hint>Change or cancel it in the store.</Hint>
    </>
  );
}

function PurchaseButton({ profile, planId, offersQuery, flow }) {
  const isOffline = useIsOffline();
  const offer = offersQuery.data?.find(({ id }) => id === planId);

  if (!offer && !offersQuery.isPending) {
    return (
      <>
        <Button
          label="Retry"
          icon="refresh"
          isPending={offersQuery.isFetching}
          onPress={offersQuery.refetch}
        />
        <Hint>The store’s prices didn’t load.</Hint>
      </>
    );
  }

  const priceHint = offer
    ? `${offer.price} ${formatPeriod(offer.period)}, renewing until you cancel.`
    : 'Getting the store’s prices…';
  return (
    <>
      <Button
        label={`${profile.plan === 'free' ? 'Subscribe' : 'Switch'} to ${PLAN_NAMES[planId]}`}
        isDisabled={!offer || isOffline || flow.isRestoring}
        isPending={flow.isPurchasing}
        onPress={() => flow.purchasePlan(planId)}
      />
      <Hint>{isOffline ? 'Subscribing needs a connection.' : priceHint}</Hint>
    </>
  );
}
