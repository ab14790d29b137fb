import { addCategory } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { listSelectableCategories } from '../domain/categoryTree';
import { getDefaultCategoryId } from '../domain/defaultRecords';
import { categoryTable, listCategories } from '../repositories/categoryRepository';
import { findRecord } from '../repositories/recordTable';
import { saveCategory, setCategoryArchived } from './categories';
import type { Session } from './session';

const FOOD_ID = getDefaultCategoryId('food');
const VALUES = { name: 'Espresso', kind: 'expense', icon: 'coffee', color: 'rose' } as const;

async function listSelectableNames({ database }: Session): Promise<string[]> {
  return listSelectableCategories(await listCategories(database)).map(({ name }) => name);
}

test('the default categories include Food', async () => {
  expect(await listSelectableNames(await createTestSession())).toContain('Food');
});

test('an edit keeps the parent and the kind', async () => {
  const session = await createTestSession();
  const { id } = await addCategory(session, { parentId: FOOD_ID });

  await saveCategory(session, {
    categoryId: id,
    values: { ...VALUES, kind: 'income', parentId: null },
  });

  expect(await findRecord(session.database, categoryTable, id)).toMatchObject({
    ...VALUES,
    parentId: FOOD_ID,
  });
});

test('a subcategory cannot be a parent', async () => {
  const session = await createTestSession();
  const child = await addCategory(session, { parentId: FOOD_ID });

  const creation = saveCategory(session, { values: { ...VALUES, parentId: child.id } });

  await expect(creation).rejects.toMatchObject({ code: 'invalidInput' });
});

test('archiving a parent removes its children from the pickers', async () => {
  const session = await createTestSession();
  await addCategory(session, { name: 'Coffee', parentId: FOOD_ID });

  await setCategoryArchived(session, { categoryId: FOOD_ID, archived: true });

  expect(await listSelectableNames(session)).not.toContain('Coffee');
});

test('restoring a child restores its archived parent', async () => {
  const session = await createTestSession();
  const child = await addCategory(session, { name: 'Coffee', parentId: FOOD_ID, archived: true });
  await setCategoryArchived(session, { categoryId: FOOD_ID, archived: true });

  await setCategoryArchived(session, { categoryId: child.id, archived: false });

  expect((await listSelectableNames(session)).slice(0, 2)).toEqual(['Food', 'Coffee']);
});
