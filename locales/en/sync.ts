export default {
  offline: 'Offline',
  readOnly: 'Showing what was last loaded.',
  waiting_one: '1 item will be sent when you reconnect.',
  waiting_other: '{{count}} items will be sent when you reconnect.',
  refused: 'Something you added could not be saved.',
  review: 'Review',
  failing: 'Recent changes may be missing.',
  otherTab: 'Already open in another tab',
  closeOtherTab: 'Use that tab, or close it and try again here.',
  update: 'Update the app',
  newerRelease: 'A newer version saved the data on this device. Nothing is lost, and it will open after the update.',
  outdated: 'This version can no longer sync. What you added is kept, and will be sent after the update.',
  unconfirmed: {
    title: 'Leave before it is confirmed?',
    message: 'This was sent, but no answer has come. It may or may not have been saved.',
    confirm: 'Leave',
    cancel: 'Stay',
  },
  fault: { title: 'This screen ran into a problem', message: 'Everything that was saved is safe.' },
  slowed: 'The server asked this device to slow down. Nothing is lost, and syncing will resume by itself.',
  otherDatabase: {
    title: 'The server has different data',
    message:
      'It doesn’t hold your account. Everything on this device is kept. Tell whoever runs the server, or sign out in Settings to start afresh.',
  },
  restore: {
    title: 'This was deleted',
    message: 'It was deleted while you were editing. Saving will bring it back.',
    confirm: 'Bring it back',
  },
};
