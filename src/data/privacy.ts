import type { IconName } from '../components/Icon';

export const PRIVACY_SECTIONS: { title: string; icon: IconName; points: string[] }[] = [
  {
    title: 'On this phone',
    icon: 'cellphone-lock',
    points: [
      "Your records are encrypted, with a key kept in the phone's keychain.",
      "Report files and photos stay in the app's private storage on the phone where you added them. They are never uploaded, and only the phone's own encryption protects them.",
      'Anyone who can unlock this phone can open Evengut. Your SOS card stays visible after a plain sign-out.',
    ],
  },
  {
    title: 'On our server',
    icon: 'cloud-outline',
    points: [
      "Your email address and records, including your chats and the text read from reports, are stored in Google's Cloud Firestore so that they reach your other phones.",
      "They are encrypted on the way and on Google's disks, but not end to end: the people who run Evengut's server could read them.",
      'Our mail provider handles sign-in codes and invitations. Those emails hold no health details.',
    ],
  },
  {
    title: 'With the AI service',
    icon: 'creation',
    points: [
      'Nothing is sent until you turn on AI features.',
      'It gets what you type, the text of a report or menu that you ask about, and what it needs of your diagnosis and its year, status, surgeries, stricture, stoma or pouch, sex, pregnancy, diet, trigger foods, allergies, medicines and recent symptoms.',
      'A restaurant search near you sends your rough location.',
      "Evengut never adds your profile's names, email or phone numbers, and the AI service keeps no conversations.",
      'It removes the ones it recognises from a report, but can miss some, so you check the text first. Whatever you type or leave in is sent.',
    ],
  },
  {
    title: 'With caregivers',
    icon: 'account-heart-outline',
    points: [
      'People you invite see your email address, name, diagnosis, allergies, care plan, doctor and emergency contact. Medicines and symptoms are shared only if you switch them on.',
      'Their app saves no copy, and you can remove them at any time.',
      'Their questions to the assistant use what you share only while your own AI features are on.',
    ],
  },
  {
    title: 'With Google',
    icon: 'tools',
    points: [
      'After a crash or an error, Firebase Crashlytics gets the place in the code and details of your phone. It gets no records or messages.',
      'ML Kit reads reports and menus on the phone itself. It may send Google usage metrics, but not your pictures or their text.',
    ],
  },
];
