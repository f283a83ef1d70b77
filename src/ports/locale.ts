export interface Locale {
  /** ISO 3166-1 alpha-2. */
  getCountry(): string;
  /** IANA name, such as `Europe/London`. */
  getTimeZone(): string;
}
