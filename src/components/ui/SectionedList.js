import { StyleSheet, View } from 'react-native';

import { ScreenList } from './ScreenList';
import { SectionTitle } from './SectionTitle';
import { spacing } from '../../styles/tokens';

/**
 * A `ScreenList` of cards under headings. `sections` is a list of `{id, heading, items}`, and each
 * item has an `id`. A section without items is left out.
 */
export function SectionedList({ sections, renderCard, ...props }) {
  const rows = sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ id, heading, items }) => [{ id, heading }, ...items]);

  return (
    <ScreenList
      data={rows}
      keyExtractor={(item) => item.id}
      getItemType={(item) => (item.heading ? 'heading' : 'card')}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item.heading ? <SectionTitle>{item.heading}</SectionTitle> : renderCard(item)}
        </View>
      )}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
