export const en = {
  email: 'E-mail address',
  password: 'Password',
  passwordHint: 'At least {{limit}} characters',
  unreachable: "Can't reach sign-in, try again",
  welcome: {
    promise: 'Find your next game at your own club',
    explanation:
      'A clubmate of your level who is free when you are, with a free court. For tennis, padel and pickleball.',
  },
  demo: {
    title: 'Try the demo club {{club}}',
    signInAs: 'Tap a name to sign in',
    admin: '{{name}} (admin)',
    registerWith: 'Or register with a free number',
  },
  signIn: {
    title: 'Sign in',
  },
  register: {
    title: 'Register',
    intro: "Clubmatch is for members. Your federation number finds you on your club's list.",
    numberHint: 'The 8 digits on your membership card',
    submit: 'Create account',
    haveAccount: 'I already have an account',
    club: 'Club',
    severalClubs: 'You are a member of more than one club. Which one do you want to use?',
    notFoundHint:
      'Check the number, or ask your club to add you to its list. Your club may also not have joined yet.',
    registeredHint:
      "Was that you? Then sign in. If it wasn't, ask an admin of {{club}} to release your number.",
  },
  code: {
    label: 'Claim code',
    byHand: 'This number needs a claim code. An admin of your club can give you one.',
    byMail:
      'We have e-mailed a claim code to the address that your club has for you. An admin of your club can also give you one.',
    again: 'Send a new code',
    sent: 'A new code is on its way',
  },
  forgot: {
    title: 'Forgot your password?',
    intro: 'We will e-mail you a link with which to choose a new one.',
    send: 'Send the link',
    sent: 'Check your e-mail',
    sentHint: 'If {{email}} has an account, a link is on its way. Look in your spam folder too.',
    noMail: 'This server cannot send e-mail',
    noMailHint: 'Ask your club. Whoever runs Clubmatch for it can give you a reset link.',
    back: 'Back to sign in',
  },
  reset: {
    title: 'New password',
    intro: 'Saving it signs you out on your other devices.',
    save: 'Save and sign in',
    done: 'Your password has been changed',
    again: 'Ask for a new link',
  },
  refusals: {
    wrong_credentials: 'Wrong e-mail address or password',
    number_not_found: 'Number not found at an affiliated club',
    number_registered: 'Number already registered',
    club_not_chosen: 'This number is on the list of more than one club. Try again and choose one.',
    wrong_claim_code: 'This code is wrong or has expired',
    email_taken:
      'There is already an account with this address. Sign in, or use its password here if you left your club.',
    cannot_mail: 'No e-mail can be sent for this. Ask your club for help.',
    wrong_password: 'This is not your current password',
    email_in_use: 'Another account has this address',
    club_in_use: 'Switch to another club first',
    successor_needed: 'You are the only admin of {{club}}. First make another member an admin.',
    reset_link_expired: 'This link has expired or was already used',
  },
};
