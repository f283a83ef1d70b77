/** Takes each line that starts with a capital letter as a dish, unless it is all capitals. */
export function createReply({ text }: { text: string }): object {
  const names = text
    .split('\n')
    .map(line => line.split(/ [-–] | {2}|[:(£$€\d]/)[0].trim())
    .filter(name => /^[A-Z].*[a-z]/.test(name));
  return { dishes: names.map(name => ({ name, ingredients: [] })) };
}
