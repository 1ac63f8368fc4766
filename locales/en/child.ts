export default {
  children: {
    title: 'Children',
    empty: 'A child under 14 joins with your consent and a link code.',
    register: 'Register child',
    waiting: 'Not linked yet',
    expired: 'The code has expired',
    yours: 'You are their guardian',
    theirs: 'Guardian: {{guardian}}',
    keep: 'Keep',
    unlink: {
      action: 'Unlink',
      title: 'Unlink {{name}}?',
      message:
        'This withdraws your consent. They leave this space unless they have another guardian here. With no guardian left, they need a new code to use the app.',
    },
    cancel: { action: 'Cancel code', title: 'Cancel the code for {{name}}?', message: 'It stops working at once.' },
    remove: { action: 'Remove' },
  },
  register: {
    name: 'Child’s name',
    yearError: 'Enter a year from {{first}} to {{last}}. Anyone older joins with an invite.',
    consent: 'Your consent',
    tickAll: 'Tick each statement to continue.',
    checkNext: 'Your device will check that it is you.',
    action: 'Consent and get a code',
    next: 'On their own device, {{name}} signs in, gives their birth year and enters this code.',
    done: 'Done',
  },
  consent: {
    guardian: 'I am this child’s parent or legal guardian.',
    stored: 'Their name, birth year, sign-in ID and schedules may be stored until their account is deleted.',
    shared: 'They may see this space’s schedules and news, and its members may see their name and what they tick off.',
    withdrawal: 'I understand that no location is collected, and that I can withdraw consent by unlinking.',
  },
  code: {
    label: 'Link code',
    action: 'Link my account',
    terms: 'Works once\nUntil {{until}}',
    message: 'Open Family Calendar, sign in and enter the link code {{code}}. It works once, until {{until}}.',
  },
  guardians: {
    title: 'Guardians',
    add: 'Add a guardian',
    hint: 'The code must come from an adult who is already in one of your spaces.',
    added: 'Your guardian was added',
  },
  alone: {
    line: 'your account is unlinked',
    message: 'To use the app again, ask a guardian for a new link code. Your own schedules are kept.',
  },
};
