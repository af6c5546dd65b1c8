/** Returns the `#RRGGBB` colour `hexColor` with an opacity from 0 to 1. */
export function withOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}

export const darkTheme = {
  isDark: true,
  // The opacity of a tinted fill behind text of the same colour; keeps a contrast of 4.5.
  tintOpacity: 0.16,
  colors: {
    background: '#0A0F16',
    surface: '#151D29',
    elevatedSurface: '#1E2939',
    border: '#263347',
    text: '#F2F6FB',
    secondaryText: '#9AA9BE',
    primary: '#45B4FF',
    primaryForeground: '#04121F',
    playerA: '#45B4FF',
    playerB: '#FF8A5C',
    highlight: '#FFC94D',
    success: '#4ADE95',
    danger: '#FF7A85',
    scrim: '#000000A6',
  },
};

export const lightTheme = {
  isDark: false,
  tintOpacity: 0.07,
  colors: {
    background: '#F4F7FB',
    surface: '#FFFFFF',
    elevatedSurface: '#EAF0F7',
    border: '#DCE4EE',
    text: '#0E1726',
    secondaryText: '#53627A',
    primary: '#0A69C2',
    primaryForeground: '#FFFFFF',
    playerA: '#0A69C2',
    playerB: '#B9440F',
    highlight: '#8A5E00',
    success: '#0B7644',
    danger: '#C22637',
    scrim: '#0E172680',
  },
};

/** The hero keeps the dark colours in both themes, with translucent surfaces on its gradient. */
export const heroTheme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    surface: '#FFFFFF12',
    elevatedSurface: '#FFFFFF1F',
    border: '#FFFFFF1F',
    secondaryText: '#B7C7DB',
  },
};

export const HERO_GRADIENT = ['#12385C', '#111D30'];

export function getTint(theme, colorName) {
  return withOpacity(theme.colors[colorName], theme.tintOpacity);
}
