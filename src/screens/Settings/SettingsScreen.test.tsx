import { screen, waitFor } from '@testing-library/react-native';
import {
  openFromMore,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import { DARK_THEME, LIGHT_THEME } from '../../theme/theme';

async function openSettings() {
  await renderApp(await createTestSession());
  await openFromMore('Settings');
}

test('choosing Deutsch shows the German text', async () => {
  await openSettings();

  await pressButton(/^Language/);
  await selectOption('Deutsch');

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
