import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { RequestAnswerButtons } from '../../components/matches/RequestAnswerButtons';
import { InvitationButtons } from '../../components/tournaments/InvitationButtons';
import { AppText } from '../../components/ui/AppText';
import { CardRow } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { IconCircle } from '../../components/ui/IconCircle';
import { Decoration, Fill, Row } from '../../components/ui/Layout';
import { Touchable } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import { useProfileId } from '../../stores/authStore';
import { radii, spacing } from '../../styles/tokens';
import { formatTimeAgo } from '../../utils/dates';
import { describeNotification, getSubjectRoute } from '../../utils/notifications';

const CHIP_BY_OUTCOME = {
  accepted: { label: 'Accepted', tone: 'success' },
  cancelled: { label: 'Cancelled' },
  closed: { label: 'Closed' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  declined: { label: 'Declined' },
  disputed: { label: 'Disputed', tone: 'danger' },
  expired: { label: 'Expired' },
  reopened: { label: 'Reopened' },
  started: { label: 'Started' },
  superseded: { label: 'Replaced' },
  void: { label: 'Void' },
  withdrawn: { label: 'Withdrawn' },
};

// A pending request or invitation has buttons instead.
const PENDING_CHIP_BY_MESSAGE_KEY = {
  confirmation_requested: { label: 'To confirm', tone: 'highlight' },
  fixture_ready: { label: 'Ready', tone: 'primary' },
  match_disputed: { label: 'With admins', tone: 'highlight' },
};

export function NotificationRow({ notification, index, count }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { read: isRead, outcome, ref_id: refId } = notification;
  const { title, context, icon, tone } = describeNotification(notification, useProfileId());
  const timeAgo = formatTimeAgo(notification.created_at);
  const isPending = outcome === 'pending';
  const chip = isPending
    ? PENDING_CHIP_BY_MESSAGE_KEY[notification.message_key]
    : CHIP_BY_OUTCOME[outcome];
  const openSubject = () => navigation.navigate(...getSubjectRoute(notification));

  return (
    <CardRow index={index} count={count} style={styles.row}>
      <Touchable
        label={[!isRead && 'Unread', title, chip?.label, context, timeAgo]
          .filter(Boolean)
          .join(', ')}
        onPress={openSubject}
      >
        <Row>
          <Decoration>
            <View>
              <IconCircle icon={icon} tone={tone} />
              {!isRead && <View style={[styles.unreadDot, styles.iconCorner]} />}
            </View>
          </Decoration>
          <Fill>
            <AppText variant={isRead ? 'body' : 'bodyStrong'}>{title}</AppText>
            <Row gap="xs" style={styles.details}>
              <AppText variant="caption" color="secondaryText" style={styles.context}>
                {context} · {timeAgo}
              </AppText>
              {chip && <Chip {...chip} />}
            </Row>
          </Fill>
          {isLargeText && !isRead && <View style={[styles.unreadDot, styles.firstLine]} />}
        </Row>
      </Touchable>
      {/* The keys stop a recycled row from inheriting another row's pending request. */}
      {isPending && notification.message_key === 'match_requested' && (
        <RequestAnswerButtons key={refId} matchId={refId} isCompact onAccepted={openSubject} />
      )}
      {isPending && notification.type === 'invite' && (
        <InvitationButtons key={refId} tournamentId={refId} isCompact />
      )}
    </CardRow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: spacing.md },
  details: { flexWrap: 'wrap', justifyContent: 'space-between' },
  context: { flexShrink: 1 },
  iconCorner: { position: 'absolute', top: -2, right: -2 },
  firstLine: { alignSelf: 'flex-start', marginTop: spacing.md },
  unreadDot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
