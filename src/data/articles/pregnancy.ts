import type { Article } from '../../types/article.type';
import { SOURCES } from './sources';

export const PREGNANCY_ARTICLES: Article[] = [
  {
    id: 'fertility',
    title: 'Fertility',
    summary: 'What affects your chance of conceiving',
    icon: 'sprout-outline',
    explanation: [
      'If your IBD is quiet and you have not had pelvic surgery, you are about as likely to conceive as anyone else of your age.',
      'A flare can lower fertility for a while, through inflammation, poor nutrition and feeling too unwell for sex. Surgery deep in the pelvis, such as making a pouch, can leave scar tissue around the fallopian tubes. Keyhole surgery seems to carry less of that risk, and IVF can bypass blocked tubes.',
      'Most IBD medicines do not lower female fertility. Sulfasalazine can lower a sperm count for as long as it is taken. A child of a parent with IBD has a higher chance of it than other children, but most never develop it.',
    ],
    tips: [
      'Tell your team if you may want children, even years from now, and always before planned surgery.',
      'Work with them towards steady remission.',
      'Ask for a dietitian if you have lost weight or eat a narrow diet.',
      'If you smoke, ask for help to quit.',
    ],
    teamQuestions: [
      'Could my disease or past surgery affect my fertility?',
      'Is there a way to time or do this operation that protects it?',
      'When would you refer me to a fertility clinic?',
    ],
    warningSigns: {
      now: [
        'You could be pregnant and have sharp pain on one side, pain at the tip of a shoulder, or feel faint. Pelvic surgery makes an ectopic pregnancy more likely.',
      ],
      soon: [
        'You have tried for six months without conceiving.',
        'Your periods have stopped, or sex is painful.',
      ],
    },
    sources: [SOURCES.reproductiveHealth, SOURCES.eccoReproduction],
  },
  {
    id: 'planning',
    title: 'Planning a pregnancy',
    summary: 'What to settle before you start trying',
    icon: 'clipboard-check-outline',
    explanation: [
      'Most people with IBD have a normal pregnancy and a healthy baby. What matters most is conceiving in remission: IBD that is quiet at the start tends to stay quiet, while active disease raises the chance of miscarriage, early birth and a small baby.',
      'For that reason, most IBD medicines are continued in pregnancy, because a flare is usually the greater risk. A few are not safe, including methotrexate, JAK inhibitors and S1P modulators. Your team may need months to replace one and see that the new treatment works.',
    ],
    tips: [
      'Ask for a planning appointment about six months before you start trying.',
      'Make any change to your medicines with your team, never on your own.',
      'Ask about folic acid early. Some people need a prescribed strength, for example with sulfasalazine.',
      'Catch up on vaccines and cervical screening, and avoid smoking and alcohol.',
    ],
    teamQuestions: [
      'Do my tests confirm that I am in remission?',
      'Is each of my medicines suitable for pregnancy and breastfeeding?',
      'Should my iron, B12, folate and vitamin D be checked?',
      'Who do I tell when I get a positive test?',
    ],
    warningSigns: {
      today: [
        'You are pregnant and take, or recently took, methotrexate, a JAK inhibitor or an S1P modulator, or you are unsure about any medicine.',
      ],
      soon: [
        'You have a positive pregnancy test, even if you feel well.',
        'Symptoms return while you are trying.',
      ],
    },
    sources: [SOURCES.nhsPregnancy, SOURCES.pregnancyAndBirth, SOURCES.eccoReproduction],
  },
  {
    id: 'birth',
    title: 'Pregnancy, birth and feeding',
    summary: 'Your care before and after the birth',
    icon: 'baby-carriage',
    explanation: [
      "Your IBD team, midwife and obstetrician should plan your care together. You may be offered extra scans of the baby's growth. Pregnancy and IBD each raise the risk of a blood clot, so that is assessed as well.",
      "Most people can give birth vaginally. A caesarean is usually advised with active Crohn's around the anus, and is discussed if you have a pouch, to protect the muscles that keep you continent.",
      'Breastfeeding is possible with most IBD medicines. Some biologics cross the placenta and stay with the baby for months, so live vaccines such as BCG and rotavirus may need to be delayed or left out.',
    ],
    tips: [
      'Report flare symptoms early. They can be tested and treated in pregnancy.',
      'If you have a stoma, see your stoma nurse as your bump grows, because its size can change.',
      'Tell whoever vaccinates your baby which medicines you had in pregnancy and while feeding.',
      'Arrange help and prescriptions for the first weeks, when your own care is easy to forget.',
    ],
    teamQuestions: [
      'Which kind of birth is safest for me?',
      'Do I need protection against clots?',
      "Do my medicines affect feeding or my baby's vaccines?",
    ],
    warningSigns: {
      now: [
        'Chest pain, breathlessness, one swollen, painful leg, or severe belly pain.',
        'Vaginal bleeding, leaking fluid, a severe headache, changed vision, or the baby moving less. Call your maternity unit at once, day or night.',
      ],
      today: ['Signs of a flare, a fever, or being unable to keep fluids down.'],
      soon: ['You are not gaining weight, or low mood lasts more than two weeks.'],
    },
    sources: [SOURCES.pregnancyAndBirth, SOURCES.nhsPregnancy, SOURCES.eccoReproduction],
  },
];
