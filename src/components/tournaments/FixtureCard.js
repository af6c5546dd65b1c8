import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { useFixtureMatch } from '../../hooks/useFixtureMatch';
import { createStylesHook } from '../../hooks/useTheme';
import { useProfileId } from '../../stores/authStore';
import { withOpacity } from '../../styles/themes';
import { radii, spacing } from '../../styles/tokens';
import { MAX_BRACKET_FONT_SCALE } from '../../utils/bracketLayout';
import { describeFixture, getFixtureSides, getFixtureStatus } from '../../utils/fixtures';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

const SLOT_PADDING = 9;
// The approximate width of a seed or a score, with its gap.
const NUMBER_WIDTH = 17;

/**
 * One fixture of a tree, below a caption with its status and the code by which later slots refer
 * to it. It opens its match, if it has one. `isNext` marks the viewer's next fixture.
 */
export const FixtureCard = memo(function FixtureCard({ fixture, metrics, isNext, isTitleFixture }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const profileId = useProfileId();
  const match = useFixtureMatch(fixture);
  const status = getFixtureStatus(fixture, match);
  const label = describeFixture(fixture, match, profileId);
  const [sideA, sideB] = getFixtureSides(fixture, match, profileId);
  const hasPlayer = Boolean(sideA.id ?? sideB.id);
  const hasCode = fixture.decision === null && fixture.bracket !== 'final';

  const cardStyle = [
    styles.card,
    { height: metrics.cardHeight },
    !hasPlayer && styles.empty,
    isNext && styles.next,
    match?.state === 'live' && styles.live,
    isTitleFixture && styles.titleFixture,
  ];
  const slotProps = { metrics, hasSeedColumn: hasPlayer };
  const slots = (
    <>
      <Slot side={sideA} {...slotProps} hasTrophy={isTitleFixture && sideA.isWinner} />
      <View style={styles.separator} />
      <Slot side={sideB} {...slotProps} hasTrophy={isTitleFixture && sideB.isWinner} />
    </>
  );

  return (
    <>
      <Row aria-hidden gap="xs" style={[styles.caption, { height: metrics.captionHeight }]}>
        {status && <Chip {...status} />}
        {hasCode && (
          <SlotText variant="small" color="secondaryText" align="right" style={styles.code}>
            {fixture.code}
          </SlotText>
        )}
      </Row>
      {match ? (
        <Touchable
          label={label}
          onPress={() => navigation.navigate('Match', { matchId: match.id })}
          style={cardStyle}
        >
          {slots}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={cardStyle}>
          {slots}
        </View>
      )}
    </>
  );
});

function SlotText(props) {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_BRACKET_FONT_SCALE} {...props} />;
}

function Slot({ side, metrics, hasSeedColumn, hasTrophy }) {
  const styles = useStyles();
  const color = side.isContender ? 'text' : 'secondaryText';
  const numberCount = [hasSeedColumn, side.score !== null].filter(Boolean).length;
  const nameWidth = metrics.cardWidth - 2 * SLOT_PADDING - numberCount * NUMBER_WIDTH;
  // A long name takes up to two lines of smaller type, in the same height.
  const isLongName = side.name.length * metrics.characterWidth > nameWidth;
  return (
    <Row gap="xs" style={styles.slot}>
      {hasTrophy && <Icon name="trophy" size={13} color="highlight" />}
      {hasSeedColumn && !hasTrophy && (
        <SlotText variant="small" color="secondaryText" style={styles.seed}>
          {side.seed}
        </SlotText>
      )}
      <SlotText
        variant={isLongName ? 'small' : 'caption'}
        numberOfLines={isLongName ? 2 : 1}
        color={side.isViewer ? 'primary' : color}
        style={[
          styles.name,
          isLongName && styles.longName,
          side.isContender && styles.contender,
          side.isWithdrawn && styles.withdrawn,
        ]}
      >
        {side.name}
      </SlotText>
      {side.score !== null && (
        <Figure size={20} color={side.isWinner ? 'success' : color}>
          {side.score}
        </Figure>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  caption: { alignItems: 'flex-end', paddingBottom: spacing.xs },
  code: { flex: 1, paddingRight: spacing.xs, fontWeight: '400' },
  card: {
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  empty: {
    borderStyle: 'dashed',
    borderColor: withOpacity(colors.secondaryText, 0.35),
    backgroundColor: withOpacity(colors.surface, 0.5),
  },
  next: { borderColor: colors.primary },
  live: { borderColor: colors.success, boxShadow: `0 0 8px ${withOpacity(colors.success, 0.3)}` },
  titleFixture: { borderColor: colors.highlight },
  separator: { height: 1, backgroundColor: colors.border },
  slot: { flex: 1, paddingHorizontal: SLOT_PADDING },
  seed: { minWidth: 13, flexShrink: 0, fontWeight: '400' },
  name: { flex: 1, minWidth: 0, fontWeight: '400' },
  longName: { lineHeight: 13 },
  contender: { fontWeight: '700' },
  withdrawn: { textDecorationLine: 'line-through' },
}));
