module.exports = {
  arrowParens: 'avoid',
  // Reformatting the `html` templates would change the whitespace inside PDF table cells.
  embeddedLanguageFormatting: 'off',
  printWidth: 100,
  singleQuote: true,
  trailingComma: 'all',
};
