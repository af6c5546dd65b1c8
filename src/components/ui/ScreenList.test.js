import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ScreenList } from './ScreenList';

const buildList = (data) => (
  <ScreenList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores the late layout event of a row that has been removed', () => {
  render(buildList(['first', 'second']));
  const onLayout = findLayoutHandler(screen.getByText('second'));

  screen.rerender(buildList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 50 } } })).not.toThrow();
});
