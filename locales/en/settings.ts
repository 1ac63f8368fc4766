export default {
  title: 'Settings',
  signedInWith: 'Signed in with {{providers}}',
  changeName: 'Change name',
  thisDevice: 'This device',
  lock: 'App lock',
  calendar: 'Calendar sync',
  alerts: {
    title: 'Notifications',
    hint: 'These silence alerts on all your devices. Your Inbox still keeps everything.',
    notAllowed: 'This device doesn’t allow notifications from the app, so none of these will show here.',
    notInBrowser: 'This browser isn’t showing notifications, so none of these will show here. Check its site settings.',
    reminders: { label: 'Reminders', detail: 'Before a schedule starts' },
    invites: { label: 'Invitations', detail: 'When you or people you invited join a space' },
    activity: { label: 'Activity', detail: 'Schedules, news and changes in your spaces' },
  },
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
