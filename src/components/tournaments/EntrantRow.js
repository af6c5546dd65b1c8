import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useProfileId } from '../../stores/authStore';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { PlayerLink } from '../stats/PlayerLink';
import { CardRow } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { StackingRow } from '../ui/Layout';
import { Monogram } from '../ui/Monogram';
import { RowText } from '../ui/RowText';

/**
 * Row `index` of `count`: an optional `rank`, the entrant, and then `children`. The name opens a
 * current member's stats in `groupId`. `status` is what screen readers say after the name.
 */
export function EntrantRow({ groupId, entrant, index, count, rank, status, subtitle, children }) {
  const { profile_id: profileId, display_name: name } = entrant;
  const isViewer = profileId === useProfileId();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const title = [isLargeText && rank && `${rank}.`, name, isViewer && '(you)'];
  return (
    <CardRow index={index} count={count}>
      <StackingRow gap="sm" trailing={children} style={styles.content}>
        <PlayerLink
          groupId={groupId}
          profileId={profileId}
          label={[name, status, subtitle].filter(Boolean).join(', ')}
          isDisabled={entrant.is_member === false}
          style={styles.link}
        >
          {rank && !isLargeText && (
            <Figure color={rank === 1 ? 'highlight' : 'secondaryText'} style={styles.rank}>
              {rank}
            </Figure>
          )}
          {!isNarrow && <Monogram id={profileId} name={name} />}
          <RowText title={title.filter(Boolean).join(' ')} subtitle={subtitle} />
        </PlayerLink>
      </StackingRow>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  link: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  rank: { minWidth: 20, textAlign: 'center' },
});
