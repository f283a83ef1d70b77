export const MEDICAL_DISCLAIMER =
  'General information only, not a diagnosis or treatment. Talk to your IBD team about your own care.';
