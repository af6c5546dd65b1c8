import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppText } from './AppText';
import { RowText } from './RowText';
import { ThemeContext } from '../../hooks/useTheme';
import { darkTheme } from '../../styles/themes';

function renderWithLargeText(element) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  render(<ThemeContext value={darkTheme}>{element}</ThemeContext>);
}

test.each([
  ['body', 2],
  ['title', 1.5],
])('%s text grows by at most %d times', (variant, multiplier) => {
  renderWithLargeText(<AppText variant={variant}>Sam Carter</AppText>);

  expect(screen.getByText('Sam Carter')).toHaveProp('maxFontSizeMultiplier', multiplier);
});

test('a row has twice the lines for text of twice the size', () => {
  renderWithLargeText(<RowText title="Sam Carter" numberOfLines={2} />);

  expect(screen.getByText('Sam Carter')).toHaveProp('numberOfLines', 4);
});
