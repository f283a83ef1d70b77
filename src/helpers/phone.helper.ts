/** Drops separators and the optional trunk prefix of a number written as "+44 (0)20…". */
export function toDialString(phone: string): string {
  return phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[\s().-]/g, '');
}
