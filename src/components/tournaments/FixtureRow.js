import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useFixtureMatch } from '../../hooks/useFixtureMatch';
import { useProfileId } from '../../stores/authStore';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { describeFixture, getFixtureSides, getFixtureStatus } from '../../utils/fixtures';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Figure } from '../ui/Figure';
import { Touchable } from '../ui/Touchable';

/**
 * A fixture on one line, with the score between the names. It opens its match, if it has one.
 * `isProminent` is for a card that states the status itself: the text is larger, with no chip.
 */
export function FixtureRow({ fixture, isProminent = false }) {
  const navigation = useNavigation();
  const profileId = useProfileId();
  const match = useFixtureMatch(fixture);
  const status = !isProminent && getFixtureStatus(fixture, match);
  const [sideA, sideB] = getFixtureSides(fixture, match, profileId);
  const textSize = isProminent ? 'body' : 'caption';

  return (
    <Touchable
      label={describeFixture(fixture, match, profileId)}
      isDisabled={!match}
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
      style={styles.row}
    >
      <PlayerName side={sideA} align="right" textSize={textSize} />
      <View style={styles.result}>
        {sideA.score !== null && (
          <Figure size={isProminent ? 26 : 20}>
            {sideA.score}–{sideB.score}
          </Figure>
        )}
        {status && <Chip {...status} />}
        {sideA.score === null && !status && <AppText color="secondaryText">v</AppText>}
      </View>
      <PlayerName side={sideB} align="left" textSize={textSize} />
    </Touchable>
  );
}

function PlayerName({ side, align, textSize }) {
  const color = side.isContender ? 'text' : 'secondaryText';
  return (
    <AppText
      variant={side.isContender ? `${textSize}Strong` : textSize}
      color={side.isViewer ? 'primary' : color}
      align={align}
      numberOfLines={2}
      style={[styles.name, side.isWithdrawn && styles.withdrawn]}
    >
      {side.name}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  result: { minWidth: 44, alignItems: 'center' },
  name: { flex: 1, minWidth: 0 },
  withdrawn: { textDecorationLine: 'line-through' },
});
