import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';

import {
  clampAnchorIndex,
  getCenteredOffset,
  layoutBracket,
  rescaleOffset,
} from '../../utils/bracketLayout';
import { findColumnIndex, findOpeningFixture } from '../../utils/tournamentTabs';

function getOpeningAnchorIndex({ columns, metrics, nextFixtureId }) {
  const fixtures = columns.flatMap((column) => column.fixtures);
  const columnIndex = findColumnIndex(columns, findOpeningFixture(fixtures, nextFixtureId).id);
  // The column opens as the rightmost one on screen, after the results that led to it.
  return clampAnchorIndex(columnIndex - metrics.visibleColumnCount + 1, metrics);
}

/**
 * Lays a tree out for its leftmost column on screen, and scrolls `page`, a `usePageScroll`: first
 * to `nextFixtureId`, and after `changeAnchor` to the branch that was in view. `shiftByFixtureId`
 * is how far each visible card was from its new position before that change.
 */
export function useBracketAnchor({ columns, metrics, nextFixtureId, page }) {
  const [anchor, setAnchor] = useState(() => ({
    index: getOpeningAnchorIndex({ columns, metrics, nextFixtureId }),
    pageOffset: null,
    shiftByFixtureId: {},
  }));
  // A correction can remove the deciding match, and with it the last column.
  const anchorIndex = clampAnchorIndex(anchor.index, metrics);
  const layout = useMemo(
    () => layoutBracket(columns, metrics, anchorIndex),
    [columns, metrics, anchorIndex],
  );
  const findNode = (fixtureId) => layout.nodes.find((node) => node.fixture.id === fixtureId);
  const { viewportHeight } = page;

  const revealNextFixture = useEffectEvent(() => {
    const node = findNode(nextFixtureId);
    // The first row is not worth scrolling the hero away for.
    if (!node || node.y < metrics.rowPitch) return;
    if (node.y + metrics.cardHeight <= page.getOffset() + viewportHeight) return;
    const centerY = node.y + metrics.cardHeight / 2;
    page.scrollTo(getCenteredOffset({ centerY, contentHeight: Infinity, viewportHeight }));
  });
  useEffect(() => {
    if (page.isMeasured) revealNextFixture();
  }, [page.isMeasured]);

  const restorePageOffset = useEffectEvent(() => {
    if (anchor.pageOffset !== null) page.scrollTo(anchor.pageOffset);
  });
  useLayoutEffect(() => restorePageOffset(), [anchor]);

  function changeAnchor(columnIndex) {
    const index = clampAnchorIndex(columnIndex, metrics);
    if (index === anchorIndex) return;

    const nextLayout = layoutBracket(columns, metrics, index);
    const offset = page.getOffset();
    const pageOffset = rescaleOffset({
      offset,
      previousHeight: layout.height,
      nextHeight: nextLayout.height,
      viewportHeight,
    });
    const isOnScreen = (y) => y > -metrics.rowPitch && y < viewportHeight + metrics.rowPitch;
    const shifts = nextLayout.nodes.flatMap(({ fixture, y }) => {
      const previousNode = findNode(fixture.id);
      if (!previousNode) return [];
      const [fromY, toY] = [previousNode.y - offset, y - pageOffset];
      return isOnScreen(fromY) || isOnScreen(toY) ? [[fixture.id, fromY - toY]] : [];
    });
    setAnchor({ index, pageOffset, shiftByFixtureId: Object.fromEntries(shifts) });
  }

  return { anchorIndex, layout, shiftByFixtureId: anchor.shiftByFixtureId, changeAnchor };
}
