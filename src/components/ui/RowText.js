import { useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { Fill } from './Layout';

/** The title and optional subtitle that fill the middle of a row. Larger text gets more lines. */
export function RowText({ title, subtitle, color = 'text', numberOfLines = 2 }) {
  const lineCount = Math.ceil(numberOfLines * useWindowDimensions().fontScale);
  return (
    <Fill>
      <AppText variant="bodyStrong" color={color} numberOfLines={lineCount}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="secondaryText" numberOfLines={lineCount}>
          {subtitle}
        </AppText>
      )}
    </Fill>
  );
}
