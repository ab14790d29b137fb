import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { addDaysToDate, countDaysBetween } from './dates';

const ROUND_TRIP_SCRIPT = `
  const { toCalendarDate, toLocalMidnight, addDaysToDate } = require('./src/domain/dates.ts');
  const dates = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Asuncion'].map(timeZone => {
    process.env.TZ = timeZone;
    return [toCalendarDate(toLocalMidnight('2024-03-01')), addDaysToDate('2024-02-29', 1)];
  });
  console.log(JSON.stringify(dates.flat()));`;

// Jest cannot change the time zone of its own process.
test('1 March stays 1 March in every time zone', () => {
  const output = execFileSync(process.execPath, [
    '--require',
    'tsx/cjs',
    '--eval',
    ROUND_TRIP_SCRIPT,
  ]);

  expect(new Set(JSON.parse(String(output)))).toEqual(new Set(['2024-03-01']));
});

test('counting days is the inverse of adding days', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), dayCount => {
      expect(countDaysBetween('2024-02-29', addDaysToDate('2024-02-29', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
