import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useFixtureMatch } from '../../hooks/useFixtureMatch';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStylesHook } from '../../hooks/useTheme';
import { useProfileId } from '../../stores/authStore';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import { describeFixture, getFixtureSides, getFixtureStatus } from '../../utils/fixtures';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

/**
 * A fixture on one line with the score between the names, or on a narrow screen with a line for
 * each player. It opens its match, if it has one. `isProminent` is for a card that states the
 * status itself: it has no chip, and its one line has larger text.
 */
export function FixtureRow({ fixture, isProminent = false }) {
  const navigation = useNavigation();
  const profileId = useProfileId();
  const isNarrow = useIsNarrow();
  const match = useFixtureMatch(fixture);
  const status = !isProminent && getFixtureStatus(fixture, match);
  const sides = getFixtureSides(fixture, match, profileId);
  const Pairing = isNarrow ? StackedPairing : InlinePairing;

  return (
    <Touchable
      label={describeFixture(fixture, match, profileId)}
      isDisabled={!match}
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
    >
      <Pairing sides={sides} status={status} isProminent={isProminent} />
    </Touchable>
  );
}

function InlinePairing({ sides: [sideA, sideB], status, isProminent }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.inline}>
      <PlayerName side={sideA} align="right" isProminent={isProminent} />
      <View style={styles.result}>
        {sideA.score !== null && (
          <Figure size={isProminent ? 26 : 20}>
            {sideA.score}–{sideB.score}
          </Figure>
        )}
        {status && <Chip {...status} />}
        {sideA.score === null && !status && <AppText color="secondaryText">v</AppText>}
      </View>
      <PlayerName side={sideB} isProminent={isProminent} />
    </Row>
  );
}

function StackedPairing({ sides, status }) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {status && (
        <Row style={styles.slot}>
          <Chip {...status} />
        </Row>
      )}
      {sides.map((side, index) => (
        <Row key={index} gap="sm" style={[styles.slot, index > 0 && styles.secondSlot]}>
          <PlayerName side={side} />
          {side.score !== null && <Figure>{side.score}</Figure>}
        </Row>
      ))}
    </View>
  );
}

function PlayerName({ side, align, isProminent }) {
  const styles = useStyles();
  const textSize = isProminent ? 'body' : 'caption';
  const color = side.isContender ? 'text' : 'secondaryText';
  return (
    <AppText
      variant={side.isContender ? `${textSize}Strong` : textSize}
      color={side.isViewer ? 'primary' : color}
      align={align}
      style={[styles.name, side.isWithdrawn && styles.withdrawn]}
    >
      {side.name}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  inline: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  result: { minWidth: 44, alignItems: 'center' },
  stack: {
    marginVertical: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  slot: { minHeight: 34, paddingHorizontal: 10, paddingVertical: spacing.xs },
  secondSlot: { borderTopWidth: 1, borderColor: colors.border },
  name: { flex: 1, minWidth: 0 },
  withdrawn: { textDecorationLine: 'line-through' },
}));
