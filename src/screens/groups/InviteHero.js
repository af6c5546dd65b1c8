import { useState } from 'react';

import { InviteSheet } from './InviteSheet';
import { JoinCode } from './JoinCode';
import { Button } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/HeroCard';
import { Fill, Row } from '../../components/ui/Layout';

/** The join code and the Invite button, above `children`. */
export function InviteHero({ group, children }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <HeroCard>
        <Row>
          <Fill>
            <JoinCode code={group.join_code} size={32} />
          </Fill>
          <Button
            label="Invite"
            icon="share"
            variant="secondary"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
        {children}
      </HeroCard>
      {isSheetOpen && <InviteSheet group={group} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
