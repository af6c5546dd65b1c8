import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppText } from './AppText';
import { Decoration } from './Layout';
import { RowText } from './RowText';
import { ThemeContext } from '../../hooks/useTheme';
import { darkTheme } from '../../styles/themes';

function renderWithLargeText(element, { width = 320, fontScale = 2 } = {}) {
  Dimensions.set({ window: { width, height: 568, scale: 2, fontScale } });
  render(<ThemeContext value={darkTheme}>{element}</ThemeContext>);
}

test.each([
  ['body', 2],
  ['title', 32 / 22],
])('%s text has a limit to its growth', (variant, multiplier) => {
  renderWithLargeText(<AppText variant={variant}>Sam Carter</AppText>);

  expect(screen.getByText('Sam Carter')).toHaveProp('maxFontSizeMultiplier', multiplier);
});

test('a row has twice the lines for text of twice the size', () => {
  renderWithLargeText(<RowText title="Sam Carter" numberOfLines={2} />);

  expect(screen.getByText('Sam Carter')).toHaveProp('numberOfLines', 4);
});

test.each([
  { width: 320, fontScale: 1, expectedCount: 1 },
  { width: 320, fontScale: 1.3, expectedCount: 0 },
  { width: 430, fontScale: 1.3, expectedCount: 1 },
  { width: 430, fontScale: 2, expectedCount: 0 },
])(
  'width $width at font scale $fontScale draws $expectedCount decorations',
  ({ expectedCount, ...dimensions }) => {
    renderWithLargeText(
      <Decoration>
        <AppText>SC</AppText>
      </Decoration>,
      dimensions,
    );

    expect(screen.queryAllByText('SC')).toHaveLength(expectedCount);
  },
);
