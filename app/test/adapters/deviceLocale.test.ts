import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceLocale } from '../../src/adapters/deviceLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setDeviceLocale(locale: object, calendar: object = {}): void {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en-GB', ...locale }]);
  jest.mocked(getCalendars).mockReturnValue([calendar]);
}

test.each([
  ['metric', false],
  ['us', true],
  ['uk', true],
  [null, false],
])('converts the measurement system %s to usesMiles %s', (measurementSystem, expected) => {
  setDeviceLocale({ measurementSystem });

  expect(getDeviceLocale().usesMiles).toBe(expected);
});

test("uses the phone's clock format and separators", () => {
  setDeviceLocale(
    { decimalSeparator: ',', digitGroupingSeparator: '.' },
    { uses24hourClock: false },
  );

  expect(getDeviceLocale()).toMatchObject({
    uses24HourClock: false,
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
  });
});
