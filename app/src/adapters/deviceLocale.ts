import { getCalendars, getLocales } from 'expo-localization';

import type { LocalePreferences } from '../ports/uiPorts';

export function getDeviceLocale(): LocalePreferences {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    uses24HourClock: calendar.uses24hourClock ?? true,
    // The United Kingdom measures travel distances in miles.
    usesMiles: locale.measurementSystem === 'us' || locale.measurementSystem === 'uk',
    decimalSeparator: locale.decimalSeparator ?? '.',
    digitGroupingSeparator: locale.digitGroupingSeparator ?? ',',
  };
}
