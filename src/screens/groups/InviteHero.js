import { useState } from 'react';

import { InviteSheet } from './InviteSheet';
import { JoinCode } from './JoinCode';
import { Button } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/HeroCard';
import { Fill, StackingRow } from '../../components/ui/Layout';

/** The join code and the Invite button, above `children`. */
export function InviteHero({ group, children }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const inviteButton = (
    <Button
      label="Invite"
      icon="share"
      variant="secondary"
      isCompact
      onPress={() => setIsSheetOpen(true)}
    />
  );
  return (
    <>
      <HeroCard>
        <StackingRow trailing={inviteButton}>
          <Fill>
            <JoinCode code={group.join_code} size={32} />
          </Fill>
        </StackingRow>
        {children}
      </HeroCard>
      {isSheetOpen && <InviteSheet group={group} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
