/** What each rule rests on. A label names a source only if docs/food.md lists it. */
export const GUIDANCE = {
  aga: 'A summary of American Gastroenterological Association diet advice for IBD',
  flare: 'Patient diet advice for flares and low-residue eating',
  stricture: 'NHS advice on eating with a stricture',
  stoma: 'NHS advice on eating with an ileostomy',
  fodmap: 'FODMAP levels estimated by AI, not measured in a lab',
  infection: 'NHS food safety advice for people on biologics',
  medicine: "Evengut's own list of medicine interactions, not checked by a pharmacist",
  allergen: 'Your allergy list and typical recipes',
  pregnancy: 'General food advice for pregnancy, not checked by a midwife',
  profile: 'The diet in your profile',
  practice: "Evengut's own precautions, not checked by a dietitian",
};
