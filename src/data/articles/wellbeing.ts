import type { Article } from '../../types/article.type';
import { SOURCES } from './sources';

export const WELLBEING_ARTICLES: Article[] = [
  {
    id: 'bones',
    title: 'Bone health',
    summary: 'Steroids, menopause and staying strong',
    icon: 'bone',
    explanation: [
      'Bone is always being broken down and rebuilt. Inflammation and steroids tilt that balance towards loss, and small-bowel disease or surgery can leave you short of the calcium and vitamin D that rebuilding needs.',
      'Oestrogen protects bone, so loss speeds up after the menopause, or when periods stop through illness or low weight.',
      'Thinning bone, called osteoporosis, causes no symptoms until something breaks. A DXA scan measures it quickly and painlessly, and it can be treated.',
    ],
    tips: [
      'Put weight through your bones on most days: walk, climb stairs or dance. Add strength work when you are well.',
      'Eat calcium daily. If milk does not suit you, try lactose-free dairy, fortified plant drinks or tinned sardines, as your allergies allow.',
      'Avoid smoking, and keep alcohol low.',
      'Record each course of steroids, because the total matters.',
    ],
    teamQuestions: [
      'Do I need a bone density scan?',
      'Do I need calcium, vitamin D or other bone protection?',
      'How can we keep my need for steroids low?',
      'Would hormone therapy suit me at the menopause?',
    ],
    warningSigns: {
      now: [
        'You cannot stand or use a limb after a fall.',
        'Back pain with weak legs, numbness between the legs, or new loss of bladder or bowel control.',
      ],
      today: ['Sudden, severe back pain, even without an injury.'],
      soon: [
        'New hip or groin pain during or after steroids.',
        'You have lost height, broken a bone easily, or reached the menopause before 45.',
      ],
    },
    sources: [SOURCES.bones, SOURCES.bsgOsteoporosis],
  },
  {
    id: 'emotions',
    title: 'Emotional wellness',
    summary: 'Worry and low mood are part of IBD care',
    icon: 'head-heart-outline',
    explanation: [
      'About one in three people with IBD has symptoms of anxiety, and about one in five has symptoms of depression. An illness that is unpredictable, tiring and hard to talk about asks a lot of anyone. It is not a weakness, and you did not cause your IBD by worrying.',
      'The body plays its part. Pain, broken sleep, low iron and steroids can all change mood, and so can the days before a period, the year after a birth and the menopause. Feelings can stay heavy even when the gut is quiet.',
    ],
    tips: [
      'Tell one person how things really are, and one thing that they could do.',
      'Keep a regular time for getting up, and get some daylight and gentle movement.',
      'Ask about talking therapy, such as CBT. It can help with distress and with fear of symptoms.',
      'Meet others with IBD through a patient charity.',
      'The Mind tab has a thought record, breathing exercises and helplines.',
    ],
    teamQuestions: [
      'Could anaemia or a medicine be affecting my mood?',
      'Can I see a psychologist who knows IBD?',
      'What support is there around pregnancy or the menopause?',
    ],
    warningSigns: {
      now: ['You have harmed yourself, or feel unable to stay safe.'],
      today: [
        'Thoughts of suicide or self-harm. SOS leads to helplines.',
        'A sharp change in mood, confusion or sleeplessness on steroids or after a birth.',
      ],
      soon: [
        'Low mood or worry on most days for two weeks.',
        'Fear of symptoms keeps you from eating or going out.',
      ],
    },
    sources: [SOURCES.psychology, SOURCES.womenFactSheet],
  },
  {
    id: 'intimacy',
    title: 'Body image and intimacy',
    summary: 'Feeling at ease with yourself and a partner',
    icon: 'heart-outline',
    explanation: [
      'Scars, a stoma, weight changes and steroids can alter how you feel about your body. Fatigue, pain and fear of an accident can lower desire. These are among the most common worries in IBD, and among the least often raised in clinic.',
      'Pain during sex often has a physical cause that can be treated, such as dryness, a tense pelvic floor, scar tissue, or disease around the anus or vulva. You do not have to put up with it.',
    ],
    tips: [
      'Talk with a partner at a calm moment, and agree that either of you can pause at any time.',
      'Choose the time of day when your gut is quietest. Use the toilet or empty your bag first.',
      'Try a water-based lubricant and positions that keep weight off your belly.',
      'A wrap can hold a stoma bag secure. A stoma itself must never be used for penetration.',
      'Closeness without sex counts too.',
    ],
    teamQuestions: [
      'Could my IBD or surgery be causing this pain?',
      'When is sex safe after my operation, and is there any kind to avoid?',
      'Can I see a pelvic health physiotherapist or a psychosexual therapist?',
    ],
    warningSigns: {
      today: [
        'A painful swelling near the vagina or anus.',
        'Wind, stool or pus coming from the vagina.',
      ],
      soon: [
        'Pain during sex, or bleeding after it.',
        'Feelings about your body are affecting how you eat or who you see.',
      ],
    },
    sources: [SOURCES.eccoReproduction, SOURCES.psychology],
  },
];
