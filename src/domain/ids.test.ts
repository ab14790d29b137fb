import { createDeterministicId } from './ids';

test('a deterministic id is the standard UUID v5 of its parts', () => {
  expect(createDeterministicId('café', 1)).toBe('96dbd0ba-db22-532b-8bc1-131630e28a3e');
});
