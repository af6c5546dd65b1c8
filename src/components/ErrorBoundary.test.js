import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup } from '../../test/fixtures';
import { crashReporter, renderApp, server } from '../../test/renderApp';

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  server.onGet('/groups').reply(200, [buildGroup({ name: null })]);
  await renderApp();
});

test('a rendering error is reported', () => {
  expect(crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

test('Restart opens the app without the cached data that caused the error', async () => {
  server.onGet('/groups').reply(200, [buildGroup()]);

  fireEvent.press(screen.getByRole('button', { name: 'Restart Chalkup' }));

  expect(await screen.findByText('Thursday Pool')).toBeOnTheScreen();
});
