import { findLabValues } from '../../../domain/labs/findLabValues';

interface ModelInput {
  text: string;
  outOfRange: { name: string; status: string }[];
}

const FINDINGS_BY_TERM = {
  ulcer: 'The report mentions ulcers, which are sores in the lining of the bowel.',
  erythema: 'The report mentions erythema, which means redness of the lining.',
  polyp: 'The report mentions polyps, which are small growths on the lining.',
};

export function createReply({ text, outOfRange }: ModelInput): object {
  const valueCount = findLabValues(text).length;
  return {
    tested: [
      valueCount > 0
        ? `This laboratory report has ${valueCount} measurements. Tests like these help your team follow inflammation and nutrition.`
        : 'This report describes in words what was seen during an examination.',
    ],
    meanings: outOfRange.map(({ name, status }) => ({
      name,
      meaning: `A ${status} result has several possible causes. Your team will read it alongside your symptoms.`,
    })),
    findings: Object.entries(FINDINGS_BY_TERM)
      .filter(([term]) => text.toLowerCase().includes(term))
      .map(([, finding]) => finding),
    questions: ['How does this compare with my last report?', 'When should this be repeated?'],
  };
}
