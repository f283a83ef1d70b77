import { expect } from '../appDriver';
import { createTapSequence } from '../tapSequence';

export const scenes = [
  { name: 'notifications', open: createTapSequence('Settings', /^Notifications/) },
  { name: 'privacy', open: createTapSequence('Settings', /^Where your data goes/) },
  { name: 'export', open: createTapSequence('Settings', /^Export your data/) },
  { name: 'delete', open: createTapSequence('Settings', /^Delete account/) },
  {
    name: 'deleted',
    async open(app) {
      await createTapSequence(
        'Settings',
        /^Delete account/,
        'Delete my account',
        'Delete for good',
      )(app);
      await expect(app.getText('Your account has been deleted')).toBeVisible();
    },
  },
];
