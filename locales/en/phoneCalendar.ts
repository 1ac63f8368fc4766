export default {
  title: 'Calendar sync',
  untitled: '(No title)',
  browser: {
    title: 'No phone calendars here',
    message: 'A browser cannot reach a phone’s calendars. Open the app on your phone to import and export events.',
  },
  unasked: {
    title: 'Bring your calendars together',
    message: 'Import events from the calendars that you pick, and export your schedules to one of them.',
    allow: 'Allow calendar access',
  },
  denied: {
    title: 'Calendar access is off',
    message: 'Nothing is imported or exported. Allow full access to calendars in Settings.',
  },
  endPaused: 'Turn calendar sync off',
  none: 'This phone has no calendars yet. Add one in its calendar app.',
  imports: {
    label: 'Import from',
    hint: 'Events from 30 days back to a year ahead become personal schedules. Editing or deleting on one side does the same on the other.',
    stopTitle: 'Stop importing “{{name}}”?',
    stopMessage: 'Its events leave this app. Your phone’s calendar is not changed.',
    stop: 'Stop importing',
  },
  exports: {
    label: 'Export to',
    off: 'Don’t export',
    hint: 'Your personal and space schedules are written there, with no alarms. Anyone who shares that calendar sees them.',
    changeTitle: 'Take your schedules out of “{{name}}”?',
    changeMessage: 'The events that this phone exported there are removed. Your schedules stay in this app.',
    change: 'Take them out',
  },
  eventGoesToo: 'Its event in the phone’s calendar is deleted too.',
  dismiss: {
    label: 'Remove from this app',
    title: 'Remove from this app?',
    message: '“{{title}}” will no longer show here. Your phone’s calendar is not changed.',
  },
  calendar: { gone: 'A calendar that is no longer on this phone', unreadable: 'Hidden or unreadable, so not synced' },
  status: {
    last: 'Last synced',
    never: 'Not yet',
    now: 'Sync now',
    failed: 'The last sync did not finish.',
    skipped: 'Events that could not be synced: {{total}}',
  },
  banner: {
    paused: 'Calendar sync is paused',
    pausedWhy: 'Calendar access was turned off.',
    waiting: 'Calendar sync has deletions for you to review.',
    review: 'Review',
  },
  doubts: {
    shared: {
      title: 'Delete for everyone?',
      message: 'These space schedules are gone from your phone’s calendar.',
      delete: 'Delete for everyone',
    },
    personal: {
      title: 'Delete here too?',
      message: 'These schedules are gone from your phone’s calendar.',
      delete: 'Delete here too',
    },
    leftover: {
      title: 'Remove from your phone?',
      message: 'These events are no longer in this app.',
      delete: 'Remove from phone',
    },
    more: 'and {{total}} more',
    keep: 'Keep',
  },
};
