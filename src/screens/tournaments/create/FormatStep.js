import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Figure } from '../../../components/ui/Figure';
import { ScreenContent } from '../../../components/ui/Screen';
import { FORMAT_IDS, FORMATS } from '../../../config/formats';
import { formatCount, joinDetails } from '../../../utils/text';
import { isEligible } from '../EntrantPicker';

export function FormatStep({ header, draft, members, onChange }) {
  function renderFormat(format, index) {
    const { label, target } = FORMATS[format];
    const ineligibleCount = members.filter((member) => !isEligible(member, format)).length;
    const isSelected = format === draft.format;
    return (
      <ChoiceRow
        key={format}
        index={index}
        count={FORMAT_IDS.length}
        label={label}
        description={joinDetails(
          target === 1 ? 'One rack decides it' : `Up to ${2 * target - 1} racks`,
          ineligibleCount > 0 && `${formatCount(ineligibleCount, 'member')} can’t play it`,
        )}
        leading={
          <Figure size={32} color={isSelected ? 'primary' : 'secondaryText'} style={styles.target}>
            {target}
          </Figure>
        }
        isChecked={isSelected}
        onPress={() => onChange('format', format)}
      />
    );
  }

  return (
    <ScreenContent>
      {header}
      <View role="radiogroup" aria-label="Format">
        {FORMAT_IDS.map(renderFormat)}
      </View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({ target: { minWidth: 28, textAlign: 'center' } });
