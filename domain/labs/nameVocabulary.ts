function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

export const TITLES = 'mr mrs ms miss mx dr doctor prof professor sister dear'.split(' ');

/** In a contact field such as "IBD nurse line", these describe a role and identify nobody. */
export const ROLE_WORDS =
  createWordSet(`the and or of at for on in my our ibd gi gp uc md rn cns nhs
inflammatory bowel disease diseases crohn crohns ulcerative colitis gastro gastroenterology
gastroenterologist digestive colorectal liver stoma endoscopy infusion biologics surgery surgeon
nurse nurses specialist consultant dietitian pharmacy secretary team line helpline advice clinic
clinical hospital unit department centre center service practice office medical medicine health care
general family emergency contact call out hours mum mom dad mother father wife husband partner
brother daughter friend`);

/** Names that reports also print as clinical words, in any letter case. */
export const CLINICAL_WORDS = createWordSet(`white low high iron blood colon small large gross
patient sample test ward may`);

/** Names that are clinical or ordinary words only in this exact letter case. */
export const CASED_CLINICAL_WORDS = createWordSet(`ANA ALT AST ALP ALB ELISA Na Ca Fe Mg ng mg He he
An an No no do so to black brown green grey gray long short little young strong sharp good best
mild will mark rose frank day ray field lower power price gall back head hand foot son`);

/** Matches at the start of a clinical term whose first word is also a name. */
export const CLINICAL_TERM_PATTERN =
  /^(?:white (?:blood|cell)|small (?:bowel|intestine)|harvey.bradshaw (?:index|score)|mayo (?:endoscopic|[0-3]\b)|bristol (?:stool|type)|boston bowel|barrett.?s o?esophagus|hartmann.?s (?:procedure|pouch)|[a-z]+ (?:(?:sub)?score|index|scale|classification|criteria)\b)/i;
