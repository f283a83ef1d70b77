import type { Article } from '../../types/article.type';
import { SOURCES } from './sources';

const NERVE_WARNING =
  'New loss of bladder or bowel control with back pain, weak legs or numbness between the legs.';

export const PELVIC_MUSCLE_ARTICLES: Article[] = [
  {
    id: 'exercises',
    title: 'Pelvic floor exercises',
    summary: 'Find the muscles and build them up',
    icon: 'arm-flex-outline',
    explanation: [
      'The pelvic floor is a sling of muscle from the pubic bone to the tailbone. With the rings of muscle around the anus, it holds back wind and stool until you are ready. Everyone has one.',
      'Loose stool is harder to hold, and childbirth, surgery, straining and age can weaken these muscles. Training can make them stronger and quicker. It does not treat inflammation, and it usually takes about three months to feel the gain.',
    ],
    tips: [
      'Sit or lie comfortably. Squeeze and lift as if holding in wind, with your buttocks and thighs loose. Keep breathing.',
      'Hold for a few seconds, then let go fully for at least as long. Build slowly towards ten holds of ten seconds.',
      'Follow with up to ten quick squeezes of a second each.',
      'Aim for three short sessions a day, and stop when the muscles tire.',
      'Ask your team first if you have pelvic pain, an abscess, a fissure or a catheter, or have had surgery there in the last six weeks.',
    ],
    teamQuestions: [
      'Are strengthening exercises right for me?',
      'Can a pelvic health physiotherapist check my technique?',
      'When can I begin after my operation?',
    ],
    warningSigns: {
      now: [NERVE_WARNING],
      soon: [
        'The exercises hurt or make emptying harder. Leave them until you have been seen.',
        'You cannot feel a squeeze, or nothing has changed after three months.',
      ],
    },
    sources: [SOURCES.nhsExercises, SOURCES.nicePelvicFloor],
  },
  {
    id: 'relaxing',
    title: 'Relaxing and emptying',
    summary: 'When the muscles will not let go',
    icon: 'weather-windy',
    explanation: [
      'Months of clenching against urgency or pain can teach the pelvic floor to stay tight, even when you are trying to go. The result can be straining, aching, and repeated trips because you never feel finished. It can happen in remission, and after pouch surgery.',
      'More squeezing can make this worse. Biofeedback, in which a sensor shows you what the muscles are doing, helps many people relearn how to release them. Inflammation or a narrowing can feel much the same, so it needs checking first.',
    ],
    tips: [
      'On the toilet, raise your feet on a low step, lean forward and rest your elbows on your knees.',
      'Breathe slowly into your belly and let it bulge. Avoid holding your breath to push.',
      'If nothing comes in a few minutes, get up and try later.',
      'Once a day, lie with your knees bent and let the pelvic floor soften with each breath in.',
    ],
    teamQuestions: [
      'Have inflammation and a narrowing been ruled out?',
      'Are my muscles weak, tight or badly timed?',
      'Could I be referred for biofeedback?',
    ],
    warningSigns: {
      now: [
        'Cramps, vomiting and a swollen belly, with no wind or stool.',
        'You cannot pass urine.',
      ],
      soon: [
        'You strain on most days, or your stools have become thin.',
        'Lasting pelvic pain, or a bulge from the anus or vagina.',
      ],
    },
    sources: [SOURCES.nicePelvicFloor, SOURCES.pouchFunction],
  },
  {
    id: 'urgency',
    title: 'Managing urgency',
    summary: 'Getting through an urge, and going out',
    icon: 'run-fast',
    explanation: [
      'An inflamed rectum is sensitive and stretches less, so even a little stool can feel like an emergency. Up to seven in ten people with IBD have urgency or an accident at some time, and many never mention it.',
      'Urgency can outlast a flare. Scarring, weak muscles, a sensitive gut, or bile acids reaching the colon after small-bowel surgery can each keep it going, and each has its own treatment. Panic speeds the bowel up further.',
    ],
    tips: [
      'When an urge hits, stay still or sit if you can. Squeeze, breathe out slowly, and walk once the wave eases.',
      'In remission, practise at home: wait a few seconds before going, and add a little each week. Leave this during a flare.',
      'See whether caffeine, alcohol, sweeteners such as sorbitol, or large fatty meals make it worse.',
      'Carry pads, wipes, a bag and spare underwear, and a toilet access card from an IBD charity.',
      'Ask your team before using anti-diarrhoea medicine. It can be dangerous in a flare or with a narrowing.',
    ],
    teamQuestions: [
      'Is my rectum still inflamed?',
      'Could something else, such as bile acids, be behind this?',
      'Can I see a continence nurse or try bowel retraining?',
    ],
    warningSigns: {
      now: [NERVE_WARNING],
      today: ['Six or more stools with blood in a day, or a fever.'],
      soon: [
        'Urgency is new, is getting worse or wakes you at night.',
        'You are skipping meals or staying at home because of it.',
      ],
    },
    sources: [SOURCES.incontinence, SOURCES.nhsExercises],
  },
];
