import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { FORMAT_IDS, FORMATS } from '../../../config/formats';
import { useUpdateMember } from '../../../hooks/queries/members';
import { MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';

/** Saves each change at once. A failed save shows its error and the stored formats. */
export function FormatCheckboxes({ group, member }) {
  const updateMutation = useUpdateMember(group.id, member.profile_id);
  const { allowed_formats: formats } = updateMutation.isPending ? updateMutation.variables : member;

  function toggleFormat(format) {
    updateMutation.mutate({
      allowed_formats: formats.includes(format)
        ? formats.filter((id) => id !== format)
        : [...formats, format],
    });
  }

  return (
    <>
      <AppText role="heading" variant="label" color="secondaryText">
        Allowed formats
      </AppText>
      <View style={styles.list}>
        {FORMAT_IDS.map((format, index) => (
          <ChoiceRow
            key={format}
            role="checkbox"
            index={index}
            count={FORMAT_IDS.length}
            label={FORMATS[format].label}
            isChecked={formats.includes(format)}
            onPress={() => toggleFormat(format)}
            style={styles.row}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: spacing.sm },
  row: { minHeight: MIN_TOUCH_SIZE },
});
