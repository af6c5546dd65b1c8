import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { Keyboard, Linking } from 'react-native';

import { buildMatch } from '../../../test/fixtures';
import { advanceTime, pressButton, renderApp, server } from '../../../test/renderApp';
import { showToast } from '../../services/toast';

async function renderScoreboard() {
  server.onGet('/matches/match').reply(200, buildMatch());
  await renderApp({ path: 'matches/match' });
}

async function openSettingsLink() {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  act(() => handleUrl({ url: 'chalkup://settings' }));
  await advanceTime(1);
}

const queryAnyText = (text) => screen.queryByText(text, { includeHiddenElements: true });

describe('a toast', () => {
  test('calls its action when pressed', async () => {
    const onPress = jest.fn();
    await renderApp();
    act(() => showToast({ title: 'Priya accepted', onPress }));

    await pressButton('Priya accepted');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('a sheet', () => {
  test('closes when another screen opens', async () => {
    await renderScoreboard();
    await pressButton('Sam Carter, 0 racks');

    await openSettingsLink();

    expect(queryAnyText('Won rack')).toBeNull();
  });

  test('is dismissed when it unmounts', async () => {
    const dismiss = jest.spyOn(BottomSheetModal.prototype, 'dismiss');
    await renderScoreboard();
    await pressButton('Sam Carter, 0 racks');

    await pressButton('Won rack');

    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  test('hides the screen behind it from screen readers', async () => {
    await renderScoreboard();

    await pressButton('Sam Carter, 0 racks');

    expect(screen.queryByRole('button', { name: 'Loss by Default' })).toBeNull();
  });

  test('returns the screen to screen readers when it closes', async () => {
    server.onPost('/matches/match/racks').networkError();
    await renderScoreboard();
    await pressButton('Sam Carter, 0 racks');

    await pressButton('Won rack');

    expect(screen.getByRole('button', { name: 'Loss by Default' })).toBeOnTheScreen();
  });

  test('hides the keyboard, which would cover it', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await renderScoreboard();

    await pressButton('Sam Carter, 0 racks');

    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});

describe('a dialog', () => {
  test('closes when another screen opens', async () => {
    await renderScoreboard();
    await pressButton('Loss by Default');

    await openSettingsLink();

    expect(queryAnyText('End match')).toBeNull();
  });
});
