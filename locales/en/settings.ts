export default {
  title: 'Settings',
  signedInWith: 'Signed in with {{providers}}',
  thisDevice: 'This device',
  lock: 'App lock',
  theme: 'Appearance',
  themeNote: 'Light and dark follow your system setting.',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your schedules stay in your account. They are removed from this device, and reminders here stop.',
    unsent_one: '{{count}} item hasn’t been sent yet and will be lost. To keep it, go online before you sign out.',
    unsent_other:
      '{{count}} items haven’t been sent yet and will be lost. To keep them, go online before you sign out.',
  },
};
