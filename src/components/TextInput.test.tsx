import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../test/support/renderApp';
import { createTestSession } from '../../test/support/sessions';

test('a number field asks iOS for a Done button above its keypad', async () => {
  await renderApp(await createTestSession());
  await openTab('Accounts');

  await pressButton('Add account');

  const field = await screen.findByLabelText('Current balance');
  expect(field).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});
