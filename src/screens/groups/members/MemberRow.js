import { StyleSheet } from 'react-native';

import { getRoleLabel, RoleChip } from './RoleChip';
import { PlayerLink } from '../../../components/stats/PlayerLink';
import { CardRow } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { StackingRow } from '../../../components/ui/Layout';
import { Monogram } from '../../../components/ui/Monogram';
import { RowText } from '../../../components/ui/RowText';
import { Touchable } from '../../../components/ui/Touchable';
import { FORMAT_IDS, FORMATS } from '../../../config/formats';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useProfileId } from '../../../stores/authStore';
import { MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';

function describeFormats(allowedFormats) {
  const excludedFormats = FORMAT_IDS.filter((format) => !allowedFormats.includes(format));
  const joinLabels = (formats) => formats.map((format) => FORMATS[format].shortLabel).join(', ');
  if (excludedFormats.length === 0) return 'All formats';
  if (allowedFormats.length === 0) return 'No formats';
  return excludedFormats.length < allowedFormats.length
    ? `All but ${joinLabels(excludedFormats)}`
    : `Only ${joinLabels(allowedFormats)}`;
}

/** Opens the member's stats. With `onManage` it also has the admin's button. */
export function MemberRow({ group, member, index, count, onManage }) {
  const isNarrow = useIsNarrow();
  const { profile_id: profileId, display_name: name } = member;
  const isSelf = profileId === useProfileId();
  const subtitle = `${isSelf ? 'You · ' : ''}${describeFormats(member.allowed_formats)}`;
  const roleChip = member.role === 'admin' && <RoleChip group={group} member={member} />;

  return (
    <CardRow index={index} count={count} style={styles.row}>
      <PlayerLink
        groupId={group.id}
        profileId={profileId}
        label={[name, getRoleLabel(group, member), subtitle].join(', ')}
        style={[styles.summary, !onManage && styles.fullWidthSummary]}
      >
        {!isNarrow && <Monogram id={profileId} name={name} />}
        <StackingRow trailing={roleChip} style={styles.details}>
          <RowText title={name} subtitle={subtitle} />
        </StackingRow>
        {!onManage && <Icon name="chevronRight" color="secondaryText" />}
      </PlayerLink>
      {onManage && (
        <Touchable label={`Manage ${name}`} onPress={onManage} style={styles.manageButton}>
          <Icon name="more" size={24} color="secondaryText" />
        </Touchable>
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: spacing.sm,
  },
  details: { flex: 1 },
  fullWidthSummary: { paddingRight: spacing.md },
  manageButton: {
    width: MIN_TOUCH_SIZE + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
