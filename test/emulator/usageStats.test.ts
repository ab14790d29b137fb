import { FUNCTIONS_URL } from '../../dev/settings';

function postReport(body) {
  return fetch(`${FUNCTIONS_URL}/usageStats`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

test('a report of known events is accepted without a token', async () => {
  expect((await postReport({ counts: { screen_Dashboard: 2 } })).status).toBe(204);
});

test.each([
  ['an unknown event name', { counts: { 'Paid rent': 1 } }],
  ['a count that is not an integer', { counts: { screen_Dashboard: 12.5 } }],
  ['a count over the limit', { counts: { screen_Dashboard: 1001 } }],
  ['an additional field', { counts: {}, userId: 'user' }],
])('a report with %s is refused', async (_, body) => {
  expect((await postReport(body)).status).toBe(400);
});
