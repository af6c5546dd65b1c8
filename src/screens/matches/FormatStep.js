import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Figure } from '../../components/ui/Figure';
import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { Hint } from '../../components/ui/Hint';
import { Fill, StackingRow } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { FORMAT_IDS, FORMATS } from '../../config/formats';
import { useRequestMatch } from '../../hooks/queries/matches';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';

function getDisabledReason(format, challenger, opponent) {
  if (!challenger.allowed_formats.includes(format)) return 'You aren’t allowed to play this format';
  if (opponent.allowed_formats.includes(format)) return undefined;
  return `${opponent.display_name} isn’t allowed to play this format`;
}

export function FormatStep({ groupId, challenger, opponent, onChangeOpponent }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const requestMutation = useRequestMatch();
  const lastFormat = usePreferencesStore((state) => state.lastMatchFormat);
  const [chosenFormat, setChosenFormat] = useState(lastFormat);
  const allowedFormats = FORMAT_IDS.filter((id) => !getDisabledReason(id, challenger, opponent));
  const format = allowedFormats.includes(chosenFormat) ? chosenFormat : allowedFormats[0];

  function sendRequest() {
    updatePreferences({ lastMatchFormat: format });
    requestMutation.mutate(
      { group_id: groupId, opponent_id: opponent.profile_id, format },
      { onSuccess: (match) => navigation.replace('Match', { matchId: match.id }) },
    );
  }

  const changeButton = (
    <Button
      label="Change"
      accessibilityLabel="Change opponent"
      variant="secondary"
      isCompact
      onPress={onChangeOpponent}
    />
  );
  const footer = (
    <>
      {!format && <Hint>You two have no format in common. A group admin can change that.</Hint>}
      <Button
        label="Send request"
        isDisabled={!format}
        isPending={requestMutation.isPending}
        onPress={sendRequest}
      />
    </>
  );

  return (
    <Screen title="New match" footer={footer}>
      <ScreenContent>
        <HeroCard>
          <StackingRow trailing={changeButton}>
            {!isNarrow && <Monogram name={opponent.display_name} tone="playerB" size={48} />}
            <Fill>
              <HeroText label="You play" title={opponent.display_name} />
            </Fill>
          </StackingRow>
        </HeroCard>
        <SectionTitle>Format</SectionTitle>
        <View role="radiogroup" aria-label="Format">
          {Object.entries(FORMATS).map(([id, { label, target }], index) => (
            <ChoiceRow
              key={id}
              index={index}
              count={FORMAT_IDS.length}
              label={label}
              description={target === 1 ? 'One rack decides it' : `First to ${target} racks`}
              disabledReason={getDisabledReason(id, challenger, opponent)}
              leading={
                <Figure
                  size={30}
                  color={id === format ? 'primary' : 'secondaryText'}
                  style={styles.target}
                >
                  {target}
                </Figure>
              }
              isChecked={id === format}
              onPress={() => setChosenFormat(id)}
            />
          ))}
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ target: { minWidth: 24, textAlign: 'center' } });
