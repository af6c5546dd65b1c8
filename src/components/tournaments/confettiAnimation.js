import { darkTheme } from '../../styles/themes';

const WIDTH = 360;
const HEIGHT = 190;
const FRAME_RATE = 60;
const FRAME_COUNT = 170;
const PIECE_COUNT = 28;
const ORIGIN = [WIDTH / 2, 52, 0];
const COLOR_NAMES = ['highlight', 'primary', 'playerB', 'text', 'highlight'];
// Multiples of these irrational steps spread evenly over 0 to 1 without a random generator.
const [X_STEP, Y_STEP] = [0.7548776662, 0.5698402909];

const EASE_OUT = { o: { x: 0.1, y: 0.7 }, i: { x: 0.4, y: 1 } };
const EASE_IN_OUT = { o: { x: 0.4, y: 0 }, i: { x: 0.4, y: 1 } };

const createStaticProperty = (value) => ({ a: 0, k: value });

/** Each keyframe is `[frame, value, easing to the next keyframe]`. */
const createAnimatedProperty = (...keyframes) => ({
  a: 1,
  k: keyframes.map(([frame, value, easing]) => ({ t: frame, s: value, ...easing })),
});

function parseColor(hexColor) {
  const channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
  return [...channels, 1];
}

function createPieceLayer(index) {
  const [xFraction, yFraction] = [X_STEP, Y_STEP].map((step) => (0.5 + index * step) % 1);
  const direction = index % 2 === 0 ? -1 : 1;
  // Lower pieces land further out, clear of the champion's name.
  const minDistance = 52 + 92 * Math.min(1, yFraction * 2);
  const endX = ORIGIN[0] + direction * (minDistance + xFraction * (WIDTH / 2 - 8 - minDistance));
  const endY = 12 + yFraction * (HEIGHT - 24);
  const startFrame = (index % 7) * 3;
  const endFrame = FRAME_COUNT - 1 - (index % 5) * 8;
  const color = parseColor(darkTheme.colors[COLOR_NAMES[index % COLOR_NAMES.length]]);

  return {
    ty: 4,
    ind: index + 1,
    nm: `Piece ${index + 1}`,
    ip: startFrame,
    op: FRAME_COUNT + 1,
    st: 0,
    sr: 1,
    ks: {
      a: createStaticProperty([0, 0, 0]),
      o: createStaticProperty(100),
      p: createAnimatedProperty(
        [startFrame, ORIGIN, EASE_OUT],
        [startFrame + 36, [endX - direction * 14, endY * 0.4 - 6, 0], EASE_IN_OUT],
        [endFrame, [endX, endY, 0]],
      ),
      r: createAnimatedProperty(
        [startFrame, [0], EASE_OUT],
        [endFrame, [direction * (540 + index * 47)]],
      ),
      s: createAnimatedProperty(
        [startFrame, [0, 0, 100], EASE_OUT],
        [startFrame + 14, [100, 100, 100]],
      ),
    },
    shapes: [
      {
        ty: 'rc',
        d: 1,
        p: createStaticProperty([0, 0]),
        s: createStaticProperty(index % 3 === 0 ? [6, 6] : [10, 5]),
        r: createStaticProperty(index % 3 === 0 ? 3 : 1.5),
      },
      { ty: 'fl', c: createStaticProperty(color), o: createStaticProperty(100), r: 1 },
    ],
  };
}

/** A Lottie document: confetti bursts from behind the trophy and comes to rest on both sides. */
export const CONFETTI_ANIMATION = {
  v: '5.7.0',
  nm: 'Confetti',
  fr: FRAME_RATE,
  ip: 0,
  op: FRAME_COUNT,
  w: WIDTH,
  h: HEIGHT,
  assets: [],
  layers: Array.from({ length: PIECE_COUNT }, (_, index) => createPieceLayer(index)),
};
