import type { Article } from '../../types/article.type';
import { SOURCES } from './sources';

export const PERIANAL_ARTICLES: Article[] = [
  {
    id: 'skin',
    title: 'Caring for sore skin',
    summary: 'Clean, dry and protect around the anus',
    icon: 'water-outline',
    explanation: [
      'Loose stool carries digestive juices that irritate skin. Frequent wiping and dampness then wear away its outer layer, so it burns, itches and cracks. This is common in a flare and with a pouch.',
      "A fissure is a small tear just inside the anus, which can hurt sharply and bleed when you go. Crohn's can also cause ulcers and skin tags there. Those need your team's help as well as skin care.",
    ],
    tips: [
      'Rinse with warm water, from a shower, bidet or squeeze bottle, instead of rubbing with paper.',
      'Pat dry. Avoid soap, antiseptics, talc and scented wipes.',
      'Put on a thin layer of barrier cream, such as zinc oxide, after each wash.',
      'Sit in plain warm water for ten minutes to ease pain.',
      'Wear loose cotton underwear, and change damp pads promptly.',
    ],
    teamQuestions: [
      'Could you look at the area?',
      'Which barrier cream or film suits me?',
      'Could this be a fissure, thrush or my IBD?',
    ],
    warningSigns: {
      now: ['Heavy bleeding, or redness that spreads quickly with severe pain.'],
      today: ['A painful lump, pus or a fever.'],
      soon: [
        'Broken skin that is no better after a week.',
        'Sharp pain or bleeding whenever you go.',
      ],
    },
    sources: [SOURCES.incontinence, SOURCES.perianalCare],
  },
  {
    id: 'fistulas',
    title: 'Abscesses and fistulas',
    summary: 'What they are, and living with a seton',
    icon: 'bandage',
    explanation: [
      "An abscess is a pocket of infection. Near the anus it usually causes a hot, tender swelling and a throbbing pain that is worse on sitting. It can leave a fistula, a narrow tunnel from the bowel to the skin. Up to one in three people with Crohn's gets a fistula of some kind; they are much rarer in colitis.",
      'Neither comes from poor hygiene. An abscess usually has to be drained. A surgeon may then place a seton, a soft loop that keeps the tunnel draining while medicines calm the inflammation. Healing often takes months.',
    ],
    tips: [
      'Shower or soak the area in warm water daily and after stools, then pat it dry.',
      'Use soft gauze or a pad for discharge, and barrier cream on the skin around the opening.',
      'Never squeeze a lump, or pull or cut a seton.',
      'A soft cushion, or lying on your side, takes the pressure off.',
    ],
    teamQuestions: [
      'Do I need an MRI scan or a surgeon?',
      'How long might the seton stay, and what discharge is normal?',
      'How could each treatment affect my bowel control?',
    ],
    warningSigns: {
      now: ['Pain or redness that spreads fast, darkening skin, confusion or fast breathing.'],
      today: [
        'A new painful swelling, or a fever. Steroids can hide a fever, so do not wait for one.',
        'Discharge stops and pain builds, or the seton falls out.',
      ],
      soon: ['A new opening in the skin, or a change in a long-standing fistula.'],
    },
    sources: [SOURCES.fistulas, SOURCES.perianalCare],
  },
];
