import { StyleSheet } from 'react-native';

import { useProfileId } from '../../stores/authStore';
import { CardRow } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Monogram } from '../ui/Monogram';
import { RowText } from '../ui/RowText';

/** An entrant or member after an optional `rank`, and then `children`. The rest is `CardRow`'s. */
export function EntrantRow({ entrant, subtitle, rank, children, ...props }) {
  const isViewer = entrant.profile_id === useProfileId();
  return (
    <CardRow {...props}>
      {rank && (
        <Figure color={rank === 1 ? 'highlight' : 'secondaryText'} style={styles.rank}>
          {rank}
        </Figure>
      )}
      <Monogram id={entrant.profile_id} name={entrant.display_name} />
      <RowText
        title={isViewer ? `${entrant.display_name} (you)` : entrant.display_name}
        subtitle={subtitle}
      />
      {children}
    </CardRow>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 20, textAlign: 'center' } });
