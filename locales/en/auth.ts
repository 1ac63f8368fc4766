export default {
  line: 'your day and theirs, in one view',
  provider: { kakao: 'Kakao', apple: 'Apple', google: 'Google' },
  continueWith: { kakao: 'Continue with Kakao', apple: 'Continue with Apple', google: 'Continue with Google' },
  needsPhone: 'Signing in needs the phone app. Open Family Calendar on your iPhone or Android phone.',
  noProvider: 'This app and its server share no way to sign in. Ask whoever runs the server.',
  ended: {
    deleted: 'Your account was deleted',
    revoked: 'This device was signed out, and its reminders have stopped. Sign in to get them again.',
  },
  local: {
    name: 'Name for local sign-in',
    example: 'Such as Mina',
    hint: 'This is a local sign-in: no real account is used. The same name and button bring you back.',
    sample: 'Look around a sample household',
  },
  profile: {
    title: 'Nice to meet you',
    line: 'two things, and you’re in',
    name: 'Display name',
    nameHint: 'People in your spaces see this.',
    birthYear: 'Birth year',
    birthYearExample: 'YYYY',
    birthYearHint: 'Anyone under 14 joins through a guardian.',
    birthYearError: 'Enter the year you were born in four digits, such as 1985.',
    birthday: {
      question: 'Have you had your birthday this year?',
      yes: 'Yes, I’m 14',
      no: 'Not yet',
      error: 'Choose one of the two.',
    },
    action: 'Get started',
  },
  guardian: {
    title: 'Ask a guardian',
    line: 'you’ll join your family together',
    message:
      'You’re under 14, so a parent or guardian sets up your account. Ask them for a link code. Nothing about you has been saved.',
    where: 'They make one in your family’s space, under Members.',
    back: 'Back to sign-in',
  },
};
