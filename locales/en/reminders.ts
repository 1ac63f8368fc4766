export default {
  channel: { reminders: 'Schedule reminders', updates: 'Invitations and activity' },
  notice: { hiddenTitle: 'Reminder', hidden: 'A schedule is coming up: {{when}}' },
  alert: { hiddenTitle: 'New in your Inbox', hidden: 'Arrived at {{time}}. Unlock the app to read it.' },
  signedOut: {
    title: 'Reminders have stopped',
    body: 'This device was signed out. Open the app and sign in to get them again.',
  },
  note: {
    today: 'Rings today at {{time}}',
    tomorrow: 'Rings tomorrow at {{time}}',
    onDay: 'Rings on {{day}} at {{time}}',
    whilePageOpen: '{{rings}}, if this page is open',
    passed: 'That time has passed, so this reminder will not ring.',
  },
  silent: {
    off: 'Reminders are switched off, so this will not ring.',
    unasked: 'Reminders will not ring until you allow notifications.',
    denied: 'Notifications are off for this app, so reminders will not ring.',
    channelMuted: '“Schedule reminders” is silenced in this phone’s settings, so reminders will not ring.',
    blocked: 'This browser blocks notifications, so reminders will not ring. Allow them in its site settings.',
    unsupported: 'This browser cannot show notifications, so reminders will not ring here.',
    failed: 'Your reminders could not be set on this device.',
  },
  allow: 'Allow',
};
