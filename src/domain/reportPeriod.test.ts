import { getPresetRange } from './reportPeriod';

test.each([
  ['thisMonth', '2025-04-25', '2025-05-24'],
  ['lastMonth', '2025-03-25', '2025-04-24'],
  ['threeMonths', '2025-02-25', '2025-05-24'],
  ['twelveMonths', '2024-05-25', '2025-05-24'],
  ['thisYear', '2025-01-01', '2025-12-31'],
  ['lastYear', '2024-01-01', '2024-12-31'],
] as const)('%s on 2025-05-17 with start day 25 is %s to %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2025-05-17', 25)).toEqual({ startDate, endDate });
});
