import { spacing } from '../styles/tokens';

/** Text in the bracket grows with the system setting up to this factor, and its cards with it. */
export const MAX_BRACKET_FONT_SCALE = 1.5;
export const CONNECTOR_STROKE_WIDTH = 2;

const MARGIN = spacing.lg;
const CARD_HEIGHT = 66;
const CAPTION_HEIGHT = 26;
// The average for a name in the `captionStrong` text style.
const CHARACTER_WIDTH = 6.7;
const MAX_CARD_WIDTH = 220;
const NARROW_VIEWPORT_WIDTH = 360;
const NEXT_COLUMN_VISIBLE_WIDTH = 4;
// With large text one card fills the screen, except for this much of the next column.
const MIN_TRAILING_CARD_WIDTH = 28;
const CORNER_RADIUS = 8;

/** Returns the sizes that fit two columns into `viewportWidth` at the default text size. */
export function getBracketMetrics({ viewportWidth, columnCount, fontScale }) {
  const scale = Math.min(Math.max(fontScale, 1), MAX_BRACKET_FONT_SCALE);
  const columnGap = viewportWidth < NARROW_VIEWPORT_WIDTH ? 18 : 28;
  const trailingWidth = columnCount > 2 ? columnGap + NEXT_COLUMN_VISIBLE_WIDTH : MARGIN;
  const pairedCardWidth = (viewportWidth - MARGIN - columnGap - trailingWidth) / 2;
  const maxScaledWidth = viewportWidth - MARGIN - columnGap - MIN_TRAILING_CARD_WIDTH;
  const cardWidth = Math.floor(
    columnCount === 1
      ? viewportWidth - 2 * MARGIN
      : Math.min(
          Math.min(pairedCardWidth, MAX_CARD_WIDTH) * Math.max(fontScale, 1),
          maxScaledWidth,
        ),
  );
  const cardHeight = Math.round(CARD_HEIGHT * scale);
  const captionHeight = Math.round(CAPTION_HEIGHT * scale);
  const columnPitch = cardWidth + columnGap;
  const visibleColumnCount = Math.floor((viewportWidth - MARGIN + columnGap) / columnPitch);
  const maxAnchorIndex = Math.max(0, columnCount - visibleColumnCount);
  return {
    cardWidth,
    cardHeight,
    captionHeight,
    characterWidth: CHARACTER_WIDTH * scale,
    columnGap,
    columnPitch,
    rowPitch: captionHeight + cardHeight + spacing.sm,
    visibleColumnCount,
    maxAnchorIndex,
    contentWidth: viewportWidth + maxAnchorIndex * columnPitch,
  };
}

export function getColumnX(columnIndex, metrics) {
  return MARGIN + columnIndex * metrics.columnPitch;
}

export function clampAnchorIndex(columnIndex, metrics) {
  return Math.min(Math.max(columnIndex, 0), metrics.maxAnchorIndex);
}

/**
 * Positions a tree whose `columns` are `{name, fixtures}`. The column `anchorIndex`, the leftmost
 * one on screen, is packed without gaps, and each later fixture is centred on those that feed it.
 * The tree therefore shrinks as it is scrolled toward the final.
 *
 * Returns `height`, `nodes` as `{fixture, x, y}` with the card's top left corner, and `connectors`
 * as `{fixture, x, y, width, height, path}`, each leading from `fixture` to its winner's next one.
 */
export function layoutBracket(columns, metrics, anchorIndex) {
  const rowCount = columns[anchorIndex].fixtures.length;
  const createPackedNodes = (columnIndex) =>
    columns[columnIndex].fixtures.slice(0, rowCount).map((fixture, rowIndex) => ({
      fixture,
      x: getColumnX(columnIndex, metrics),
      y: metrics.captionHeight + rowIndex * metrics.rowPitch,
    }));

  let columnNodes = createPackedNodes(anchorIndex);
  const nodes = [...columnNodes];
  const connectors = [];

  if (anchorIndex > 0) {
    // The previous column shows only during a swipe, so its connectors start at the screen's edge.
    nodes.unshift(...createPackedNodes(anchorIndex - 1));
    for (const fixture of columns[anchorIndex - 1].fixtures) {
      const target = columnNodes.find((node) => node.fixture.id === fixture.next_win_fixture);
      connectors.push(createConnector({ fixture, y: target.y }, target, MARGIN, metrics));
    }
  }

  for (let columnIndex = anchorIndex + 1; columnIndex < columns.length; columnIndex += 1) {
    const sourceNodes = columnNodes;
    columnNodes = columns[columnIndex].fixtures.map((fixture) => {
      const sources = sourceNodes.filter((node) => node.fixture.next_win_fixture === fixture.id);
      const y = (sources[0].y + sources.at(-1).y) / 2;
      const node = { fixture, x: getColumnX(columnIndex, metrics), y };
      connectors.push(
        ...sources.map((source) => createConnector(source, node, metrics.columnGap, metrics)),
      );
      return node;
    });
    nodes.push(...columnNodes);
  }

  return { height: rowCount * metrics.rowPitch, nodes, connectors };
}

/** `path` is relative to the connector's own box, which keeps each SVG surface small. */
function createConnector(source, target, width, metrics) {
  const y = Math.min(source.y, target.y) + metrics.cardHeight / 2 - CONNECTOR_STROKE_WIDTH;
  const [startY, endY] = [source, target].map((node) => node.y + metrics.cardHeight / 2 - y);
  return {
    fixture: source.fixture,
    x: target.x - width,
    y,
    width,
    height: Math.abs(endY - startY) + 2 * CONNECTOR_STROKE_WIDTH,
    path: createElbowPath(startY, endY, width),
  };
}

function createElbowPath(startY, endY, width) {
  if (startY === endY) return `M0 ${startY} H${width}`;
  const middleX = width / 2;
  const cornerY = Math.sign(endY - startY) * CORNER_RADIUS;
  return [
    `M0 ${startY}`,
    `H${middleX - CORNER_RADIUS}`,
    `Q${middleX} ${startY} ${middleX} ${startY + cornerY}`,
    `V${endY - cornerY}`,
    `Q${middleX} ${endY} ${middleX + CORNER_RADIUS} ${endY}`,
    `H${width}`,
  ].join(' ');
}

/** Returns the offset that centres `centerY` in the viewport, as far as the content allows. */
export function getCenteredOffset({ centerY, contentHeight, viewportHeight }) {
  return Math.max(0, Math.min(centerY - viewportHeight / 2, contentHeight - viewportHeight));
}

/**
 * Returns the vertical offset that keeps the same branch in view when the tree's height changes.
 * An offset of zero or less shows the top of the tree, and stays.
 */
export function rescaleOffset({ offset, previousHeight, nextHeight, viewportHeight }) {
  if (offset <= 0) return offset;
  const centerY = ((offset + viewportHeight / 2) * nextHeight) / previousHeight;
  return getCenteredOffset({ centerY, contentHeight: nextHeight, viewportHeight });
}
