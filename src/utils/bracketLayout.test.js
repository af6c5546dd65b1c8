import * as fc from 'fast-check';

import { getBracketMetrics, getColumnX, layoutBracket, rescaleOffset } from './bracketLayout';
import { buildColumns } from '../../test/tournamentFixtures';

// Every knockout size, every lower bracket, and the Double-Life finals with and without a decider.
const TREE_SHAPES = [
  [1],
  [2, 1],
  [4, 2, 1],
  [8, 4, 2, 1],
  [16, 8, 4, 2, 1],
  [32, 16, 8, 4, 2, 1],
  [1, 1],
  [2, 2, 1, 1],
  [4, 4, 2, 2, 1, 1],
  [8, 8, 4, 4, 2, 2, 1, 1],
  [2, 1, 1],
];

function buildTree(shape, { viewportWidth = 390, fontScale = 1, anchorIndex = 0 } = {}) {
  const columns = buildColumns(shape);
  const metrics = getBracketMetrics({ viewportWidth, fontScale, columnCount: shape.length });
  const index = Math.min(anchorIndex, metrics.maxAnchorIndex);
  const layout = layoutBracket(columns, metrics, index);
  const findNode = (id) => layout.nodes.find((node) => node.fixture.id === id);
  return { ...layout, columns, metrics, viewportWidth, anchorIndex: index, findNode };
}

function assertForEveryTree(assertion) {
  const options = fc.record({
    viewportWidth: fc.integer({ min: 320, max: 1024 }),
    fontScale: fc.constantFrom(0.85, 1, 1.3, 2, 3),
    anchorIndex: fc.nat(7),
  });
  const property = fc.property(fc.constantFrom(...TREE_SHAPES), options, (...parameters) =>
    assertion(buildTree(...parameters)),
  );
  fc.assert(property, { seed: 8, numRuns: 150 });
}

describe('layoutBracket', () => {
  test('positions every fixture from the anchor column on', () => {
    assertForEveryTree(({ columns, anchorIndex, findNode }) => {
      const fixtures = columns.slice(anchorIndex).flatMap((column) => column.fixtures);
      expect(fixtures.filter(({ id }) => !findNode(id))).toEqual([]);
    });
  });

  test('leaves room for a caption between the cards of a column', () => {
    assertForEveryTree(({ nodes, metrics }) => {
      const gaps = nodes
        .slice(1)
        .map((node, index) => (node.x === nodes[index].x ? node.y - nodes[index].y : Infinity));
      expect(Math.min(...gaps)).toBeGreaterThan(metrics.cardHeight + metrics.captionHeight);
    });
  });

  test('keeps every card inside the canvas', () => {
    assertForEveryTree(({ nodes, metrics, height }) => {
      const isOutside = ({ x, y }) =>
        x + metrics.cardWidth > metrics.contentWidth ||
        y + metrics.cardHeight > height ||
        y < metrics.captionHeight;
      expect(nodes.filter(isOutside)).toEqual([]);
    });
  });

  test('ends each connector at the left centre of the next fixture', () => {
    assertForEveryTree(({ connectors, metrics, findNode }) => {
      for (const { fixture, x, y, width, path } of connectors) {
        const target = findNode(fixture.next_win_fixture);
        const endY = Number(path.match(/(\S+) H\S+$/)[1]);
        expect([x + width, y + endY]).toEqual([target.x, target.y + metrics.cardHeight / 2]);
      }
    });
  });

  test('starts a connector at the right centre of its fixture', () => {
    const { connectors, metrics, findNode } = buildTree([4, 2, 1]);

    const starts = connectors.map(({ x, y, path }) => [x, y + Number(path.split(' ')[1])]);

    expect(starts).toEqual(
      connectors
        .map(({ fixture }) => findNode(fixture.id))
        .map(({ x, y }) => [x + metrics.cardWidth, y + metrics.cardHeight / 2]),
    );
  });

  test('connects every fixture of a 64-entrant tree but the final', () => {
    expect(buildTree([32, 16, 8, 4, 2, 1]).connectors).toHaveLength(62);
  });

  test('centres a fixture between the two that feed it', () => {
    expect(buildTree([4, 2, 1]).nodes.map(({ y }) => y)).toEqual([26, 126, 226, 326, 76, 276, 176]);
  });

  test('keeps a lower-bracket fixture level with its only source', () => {
    const { findNode } = buildTree([2, 2, 1, 1]);

    expect(findNode('upper-2-1').y).toBe(findNode('upper-1-1').y);
  });

  test('shrinks a 64-entrant tree to two rows at its semi-finals', () => {
    const { height, metrics } = buildTree([32, 16, 8, 4, 2, 1], { anchorIndex: 4 });

    expect(height).toBe(2 * metrics.rowPitch);
  });
});

describe('getBracketMetrics', () => {
  test.each([320, 360, 390, 430])('fits two columns into %i points', (viewportWidth) => {
    expect(buildTree([8, 4, 2, 1], { viewportWidth }).metrics.visibleColumnCount).toBe(2);
  });

  test('shows the whole last column at the last snap position', () => {
    assertForEveryTree(({ columns, metrics, viewportWidth }) => {
      const right = getColumnX(columns.length - 1, metrics) + metrics.cardWidth;
      const scrollX = metrics.maxAnchorIndex * metrics.columnPitch;
      expect(right - scrollX).toBeLessThanOrEqual(viewportWidth);
    });
  });

  test('widens a card for the largest text but leaves the next column in sight', () => {
    const { metrics } = buildTree([4, 2, 1], { viewportWidth: 320, fontScale: 3 });

    expect(metrics.cardWidth).toBe(258);
  });

  test('grows the cards with the text size', () => {
    expect(buildTree([2, 1], { fontScale: 1.5 }).metrics.cardHeight).toBe(99);
  });
});

describe('rescaleOffset', () => {
  const heights = { previousHeight: 3200, nextHeight: 1600, viewportHeight: 600 };

  test.each([
    ['keeps the centre of the viewport on the same branch', 1300, 500],
    ['does not scroll past the end of the smaller tree', 2600, 1000],
    ['does not scroll above the tree', 100, 0],
    ['leaves the hero in view', -150, -150],
  ])('%s', (_, offset, expectedOffset) => {
    expect(rescaleOffset({ offset, ...heights })).toBe(expectedOffset);
  });
});
