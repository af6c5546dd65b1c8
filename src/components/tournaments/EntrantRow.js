import { useProfileId } from '../../stores/authStore';
import { CardRow } from '../ui/Card';
import { Monogram } from '../ui/Monogram';
import { RowText } from '../ui/RowText';

/** An entrant or member between the elements `leading` and `children`. The rest is `CardRow`'s. */
export function EntrantRow({ entrant, subtitle, leading, children, ...props }) {
  const isViewer = entrant.profile_id === useProfileId();
  return (
    <CardRow {...props}>
      {leading}
      <Monogram id={entrant.profile_id} name={entrant.display_name} />
      <RowText
        title={isViewer ? `${entrant.display_name} (you)` : entrant.display_name}
        subtitle={subtitle}
      />
      {children}
    </CardRow>
  );
}
