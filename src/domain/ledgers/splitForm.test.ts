import { createSplitFormSchema, inferSplitMode, type SplitMode } from './splitForm';

const MONEY = { amount: '10.00', currency: 'SGD' };

function parseSplit(mode: SplitMode, weights: string[]) {
  const participants = weights.map((weight, index) => ({ userId: `user-${index}`, weight }));
  return createSplitFormSchema(MONEY, ',').safeParse({ mode, participants });
}

test('an empty or zero weight leaves the member out', () => {
  expect(parseSplit('shares', ['1,5', '', '0']).data).toEqual({ 'user-0': '1.5' });
});

test.each<[SplitMode, string[], string]>([
  ['equal', ['', ''], 'invalidParticipantCount'],
  ['shares', ['1', 'two'], 'invalidNumber'],
  ['shares', ['1', '-1'], 'negative'],
  ['amounts', ['4', '5'], 'splitTotalMismatch'],
  ['amounts', ['4,995', '5,005'], 'tooManyDecimals'],
])('a split by %s of %j is refused with %s', (mode, weights, errorCode) => {
  expect(parseSplit(mode, weights).error?.issues[0]?.message).toBe(errorCode);
});

test.each([
  [{ a: '1', b: '1' }, 'equal'],
  [{ a: '2', b: '1' }, 'shares'],
  [{ a: '7.50', b: '2.50' }, 'amounts'],
])('the weights %j reopen as %s', (splitWeights, mode) => {
  expect(inferSplitMode(splitWeights, MONEY)).toBe(mode);
});
