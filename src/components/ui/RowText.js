import { AppText } from './AppText';
import { Fill } from './Layout';

/** The title and optional subtitle that fill the middle of a row. */
export function RowText({ title, subtitle, color = 'text', numberOfLines = 2 }) {
  return (
    <Fill>
      <AppText variant="bodyStrong" color={color} numberOfLines={numberOfLines}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="secondaryText" numberOfLines={numberOfLines}>
          {subtitle}
        </AppText>
      )}
    </Fill>
  );
}
