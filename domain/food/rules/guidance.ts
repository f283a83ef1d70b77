/** The guidance that the rules name. docs/food.md lists the documents. */
export const GUIDANCE = {
  aga: 'American Gastroenterological Association diet advice for IBD',
  ioibd: 'International Organization for the Study of IBD diet guidance',
  flare: 'Patient diet advice for flares and low-residue eating',
  stricture: 'NHS advice on eating with a stricture',
  stoma: 'NHS advice on eating with an ileostomy',
  fodmap: 'Published FODMAP cut-off values',
  infection: 'NHS food safety advice for people on biologics',
  medicine: 'Prescribing information for your medicine',
  allergen: 'UK, EU and US allergen labelling lists',
  profile: 'The diet in your profile',
  practice: 'Common dietetic practice',
};
