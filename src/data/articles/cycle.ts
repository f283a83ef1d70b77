import type { Article } from '../../types/article.type';
import { SOURCES } from './sources';

export const CYCLE_ARTICLES: Article[] = [
  {
    id: 'cycle',
    title: 'Your cycle and your gut',
    summary: 'Why symptoms can rise around a period',
    icon: 'calendar-sync-outline',
    explanation: [
      'Many people with IBD have looser stools, more cramps and less energy just before and during a period. The womb releases chemicals called prostaglandins to make itself contract, and they speed up the bowel too.',
      'That does not always mean more inflammation. Symptoms tied to the cycle tend to arrive at the same point each month and ease within days, while a flare carries on. A stool or blood test can help your team tell them apart.',
      'IBD can also change the cycle itself. Active disease, weight loss and steroids can make periods irregular or stop them. They usually return as you recover.',
    ],
    tips: [
      'Keep dated notes for three cycles, so that a pattern can show.',
      'Try heat, rest and gentle movement for cramps.',
      'Check with your team or a pharmacist before using ibuprofen, naproxen or mefenamic acid. They can aggravate IBD.',
      'Drink more on loose days, and plan lighter days if you can see them coming.',
    ],
    teamQuestions: [
      'Could a test show whether this is my cycle or a flare?',
      'Which pain relief is safe for me?',
      'Should my iron be checked?',
    ],
    warningSigns: {
      now: [
        'Sudden, severe pain low in the belly, or bleeding that makes you faint, above all if you could be pregnant.',
      ],
      today: [
        'Soaking a pad or tampon every hour for two hours.',
        'Six or more stools with blood in a day, or a fever.',
      ],
      soon: [
        'Three missed periods in a row, or bleeding between periods.',
        'Gut symptoms that outlast your period, or period pain that stops your usual day.',
      ],
    },
    sources: [SOURCES.reproductiveHealth, SOURCES.womenFactSheet],
  },
  {
    id: 'contraception',
    title: 'Choosing contraception',
    summary: 'What IBD changes about each method',
    icon: 'shield-check-outline',
    explanation: [
      "Most methods are open to you, but IBD can tip the balance. Pills are absorbed in the small bowel, so vomiting, severe diarrhoea, small-bowel Crohn's or surgery there can make them less reliable.",
      'IBD raises the risk of blood clots, most of all in a flare or around an operation, and methods that contain oestrogen add to it. The contraceptive injection can thin the bones, which matters more if you have had steroids.',
      'Some IBD medicines can harm a pregnancy, including methotrexate, JAK inhibitors such as upadacitinib, and S1P modulators such as ozanimod. They call for reliable contraception during treatment and for a time afterwards.',
    ],
    tips: [
      'Tell whoever prescribes your contraception about your IBD, surgery and every medicine.',
      'Ask about a coil or an implant. Neither depends on your gut.',
      "If you use a pill, read its leaflet's rules for sickness and diarrhoea now, and keep condoms as a backup.",
      'Mention any enemas, foams or suppositories, as some can weaken latex.',
    ],
    teamQuestions: [
      'Do any of my medicines make contraception essential, and for how long afterwards?',
      'Will I absorb a pill reliably?',
      'Does my clot risk or bone health rule anything out?',
    ],
    warningSigns: {
      now: ['Chest pain, sudden breathlessness, or one swollen, painful leg.'],
      today: [
        'You may be pregnant while taking a medicine that can harm a pregnancy.',
        'Your method may have failed. Emergency contraception works best early.',
      ],
      soon: ['You have surgery planned and use a method that contains oestrogen.'],
    },
    sources: [SOURCES.reproductiveHealth, SOURCES.eccoReproduction],
  },
];
