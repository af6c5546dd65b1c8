import { Button, ButtonRow } from './Button';

/** Decline and Accept, each of which sends its mutation. */
export function AnswerButtons({ acceptMutation, declineMutation, isCompact, onAccepted }) {
  // `mutateAsync` also resolves after a live update has unmounted these buttons.
  const sendAcceptance = () => acceptMutation.mutateAsync().then(onAccepted, () => {});

  return (
    <ButtonRow>
      <Button
        label="Decline"
        variant="secondary"
        isCompact={isCompact}
        isDisabled={acceptMutation.isPending}
        isPending={declineMutation.isPending}
        onPress={declineMutation.mutate}
      />
      <Button
        label="Accept"
        isCompact={isCompact}
        isDisabled={declineMutation.isPending}
        isPending={acceptMutation.isPending}
        onPress={sendAcceptance}
      />
    </ButtonRow>
  );
}
