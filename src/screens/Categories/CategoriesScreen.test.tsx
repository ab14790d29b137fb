import { screen } from '@testing-library/react-native';
import {
  fillField,
  openFromMore,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import { getDefaultCategoryId } from '../../domain/defaultRecords';
import { listCategories } from '../../repositories/categoryRepository';

async function openCategories() {
  const session = await createTestSession();
  await renderApp(session);
  await openFromMore('Categories');
  return session;
}

test('a subcategory is saved with its parent, icon and color', async () => {
  const session = await openCategories();

  await pressButton('Add a subcategory to Food');
  await fillField('Name', 'Cafés');
  await selectOption('Teal');
  await selectOption('Coffee');
  await pressButton('Save');
  await screen.findByLabelText('Food, 1 subcategory');

  expect((await listCategories(session.database)).pop()).toMatchObject({
    name: 'Cafés',
    parentId: getDefaultCategoryId('food'),
    icon: 'coffee-outline',
    color: 'teal',
  });
});

test('a name that a sibling has gets a field error', async () => {
  await openCategories();

  await pressButton('Add category');
  await fillField('Name', ' food ');
  await pressButton('Save');

  expect(await screen.findByText(/You already have this category/)).toBeOnTheScreen();
});

test('an archived category can be restored', async () => {
  await openCategories();
  await pressButton('Gifts');
  await pressButton(/^Archive category/);

  await pressButton(/Archived \(1\)/);
  await pressButton('Restore Gifts');

  expect(await screen.findByLabelText('Add a subcategory to Gifts')).toBeOnTheScreen();
});
