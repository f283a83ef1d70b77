/** Drops separators and the optional trunk prefix of a number written as "+44 (0)20…". */
export function toDialString(phone: string): string {
  return phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[\s().-]/g, '');
}

/** A number copied from a contacts app can hold direction marks, and Unicode spaces and dashes. */
export function normalisePhone(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s/g, ' ');
}
