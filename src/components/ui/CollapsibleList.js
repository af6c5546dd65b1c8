import { useState } from 'react';

import { Button } from './Button';

/**
 * Shows the first `collapsedCount` of the keyed elements `items`, and a button for the rest, so that
 * what follows stays within reach. `name` tells screen readers which list the button expands.
 */
export function CollapsibleList({ name, items, collapsedCount }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = items.length - collapsedCount;
  // The button takes half the height of the one item that it would hide.
  if (hiddenCount <= 1) return items;

  const label = isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`;
  return (
    <>
      {isExpanded ? items : items.slice(0, collapsedCount)}
      <Button
        label={label}
        accessibilityLabel={`${label}: ${name}`}
        variant="secondary"
        isCompact
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}
