// axe cannot measure text on a gradient, and sees only the tints that its screens happen to show.
import { darkTheme, getTint, HERO_GRADIENT, heroTheme, lightTheme } from './themes';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['primary', 'playerB', 'highlight', 'success', 'danger', 'secondaryText'];
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const parseColor = (hexColor) => hexColor.match(/\w\w/g).map((byte) => parseInt(byte, 16) / 255);

function blendColors(bottomColor, topColor) {
  const [red, green, blue, alpha = 1] = parseColor(topColor);
  const bottomChannels = parseColor(bottomColor);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + bottomChannels[index] * (1 - alpha),
  );
}

function getLuminance(channels) {
  return channels
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((sum, channel, index) => sum + channel * LUMINANCE_WEIGHTS[index], 0);
}

function getContrastRatio(textColor, backgroundColor, fillColor = backgroundColor) {
  const luminances = [parseColor(textColor), blendColors(backgroundColor, fillColor)].map(
    (channels) => getLuminance(channels) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('in the %s theme', (themeName, theme) => {
  test.each(['background', 'surface'])('every tone is legible on its tint over %s', (name) => {
    const { colors } = theme;

    const illegibleTones = TONES.filter(
      (tone) =>
        getContrastRatio(colors[tone], colors[name], getTint(theme, tone)) < MIN_CONTRAST_RATIO,
    );

    expect(illegibleTones).toEqual([]);
  });
});

test.each(HERO_GRADIENT)('every tone is legible on the hero’s %s', (gradientColor) => {
  const illegibleTones = TONES.filter(
    (tone) => getContrastRatio(heroTheme.colors[tone], gradientColor) < MIN_CONTRAST_RATIO,
  );

  expect(illegibleTones).toEqual([]);
});
