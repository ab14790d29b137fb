import { act, screen, waitFor } from '@testing-library/react-native';
import { mockBackButton } from '../../../test/support/backButton';
import {
  findButton,
  openFromMore,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import { DARK_THEME, LIGHT_THEME } from '../../theme/theme';

async function openSettings() {
  const session = await createTestSession();
  await renderApp(session);
  await openFromMore('Settings');
  return session;
}

test('choosing Deutsch shows the German text', async () => {
  await openSettings();

  await pressButton(/^Language/);
  await selectOption('Deutsch');

  expect(await screen.findByText('Sprache')).toBeOnTheScreen();
});

test('a change of the system language applies without a restart', async () => {
  const { locale } = (await openSettings()).platform.device;

  act(() => locale.setValue({ ...locale.getValue(), languageTags: ['de-DE'] }));

  expect(await screen.findByText('Sprache')).toBeOnTheScreen();
});

test('choosing Dark applies the dark theme', async () => {
  await openSettings();
  expect(await screen.findByText('Language')).toHaveStyle({ color: LIGHT_THEME.colors.text });

  await pressButton(/^Theme/);
  await selectOption('Dark');

  await waitFor(() =>
    expect(screen.getByText('Language')).toHaveStyle({ color: DARK_THEME.colors.text }),
  );
});

test('choosing Dark also applies to system dialogs', async () => {
  const { platform } = await openSettings();
  const setNativeTheme = jest.spyOn(platform.device, 'setNativeTheme');

  await pressButton(/^Theme/);
  await selectOption('Dark');

  await waitFor(() => expect(setNativeTheme).toHaveBeenLastCalledWith('dark'));
});

test('the back button closes a sheet and stays on its screen', async () => {
  const pressBackButton = mockBackButton();
  await openSettings();
  await pressButton(/^Theme/);
  await screen.findByRole('radio', { name: 'Dark' });

  await pressBackButton();

  expect(await findButton(/^Theme/)).toBeOnTheScreen();
});
