import { useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { Fill } from './Layout';

/**
 * The title and optional subtitle that fill the middle of a row. Larger text gets more lines.
 * Other props go to both texts.
 */
export function RowText({ title, subtitle, color = 'text', numberOfLines = 2, ...textProps }) {
  const lineCount = Math.ceil(numberOfLines * useWindowDimensions().fontScale);
  return (
    <Fill>
      <AppText variant="bodyStrong" color={color} numberOfLines={lineCount} {...textProps}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="secondaryText" numberOfLines={lineCount} {...textProps}>
          {subtitle}
        </AppText>
      )}
    </Fill>
  );
}
