import { parseEcbCsv } from './rates';

test('an ECB CSV file yields one observation for each published rate', () => {
  expect(parseEcbCsv('Date,USD,CYP,SGD,\r\n2024-01-02,1.0956,N/A,1.4533,\r\n')).toEqual([
    { currency: 'USD', date: '2024-01-02', rate: '1.0956' },
    { currency: 'SGD', date: '2024-01-02', rate: '1.4533' },
  ]);
});

test('a file in another format is refused with the name of the setting', () => {
  expect(() => parseEcbCsv('<html>')).toThrow('DEV_RATES_FILE');
});
