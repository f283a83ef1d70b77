import countryNames from 'countries-list/minimal/countries.en.min.json';

const NAMES_BY_CODE: Record<string, string> = countryNames;

const ALIASES_BY_CODE: Record<string, string[]> = {
  AE: ['uae'],
  GB: ['uk', 'great britain', 'england', 'scotland', 'wales', 'northern ireland'],
  NL: ['holland'],
  TR: ['turkey'],
  US: ['usa', 'america'],
};

export function getCountryName(code: string): string {
  return NAMES_BY_CODE[code] ?? code;
}

/** Returns ISO codes of the countries with a name or alias that has a word starting with `text`. */
export function searchCountries(text: string): string[] {
  const query = text.trim().toLowerCase();
  const listNames = (code: string): string[] => [
    getCountryName(code).toLowerCase(),
    ...(ALIASES_BY_CODE[code] ?? []),
  ];
  const codes = Object.keys(NAMES_BY_CODE);
  const prefixMatches = codes.filter(code => listNames(code).some(name => name.startsWith(query)));
  const wordMatches = codes.filter(code =>
    listNames(code).some(name => name.includes(` ${query}`)),
  );
  return [...new Set([...prefixMatches, ...wordMatches])];
}
