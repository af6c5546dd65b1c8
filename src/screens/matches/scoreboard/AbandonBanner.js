import { useState } from 'react';

import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { useProfileId } from '../../../stores/authStore';
import { getSidesFrom } from '../../../utils/matchSides';
import { AbandonDialog } from '../AbandonDialog';

/** Shows a participant the open request to abandon the match. */
export function AbandonBanner({ match }) {
  const [own, opponent] = getSidesFrom(match, useProfileId());
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const message = 'Recording another rack keeps the match going.';
  if (match.abandon_requested_by_id === own.id) {
    const title = `You asked ${opponent.shortName} to abandon`;
    return <Banner icon="abandon" title={title} message={message} />;
  }
  return (
    <Banner icon="abandon" title={`${opponent.shortName} wants to abandon`} message={message}>
      <Button
        label="Agree to abandon"
        variant="secondary"
        isCompact
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <AbandonDialog match={match} onClose={() => setIsDialogOpen(false)} />}
    </Banner>
  );
}
