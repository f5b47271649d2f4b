import type { Currency } from './currency';
import type { Language } from './settings';

/** The phone's language and region settings, as far as the app follows them. */
export type DeviceLocale = {
  /** The first preferred language that the app speaks, or else English. */
  language: Language;
  region: string | null;
  numberLocale: string;
  decimalMark: '.' | ',';
  currency: Currency;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
};
