export const en = {
  title: 'Notifications',
  inbox: {
    title: 'Inbox',
    new: 'New',
    view: 'View',
    seen: 'Got it',
    settings: 'Notification settings',
    emptyTitle: 'No news yet',
    emptyMessage:
      'Answers to your challenges, changes to your matches and your results arrive here.',
    toAgenda: 'Back to the Agenda',
  },
  invitation: 'Hear at once about challenges and messages',
  turnOn: 'Turn on',
  off: 'Notifications are off, so you may miss a challenge',
  settings: 'Settings',
  openSettings: 'Open phone settings',
  onHere: 'On for this device',
  offHere: 'Off for this device',
  device: {
    granted: 'They stop when you sign out here.',
    undecided: 'Turn them on to hear at once when somebody wants to play.',
    denied: "Allow notifications for Clubmatch in your phone's settings.",
    blocked:
      'Your browser blocks them. Tap the icon beside the web address and allow notifications.',
    installFirst: 'In Safari, tap Share and then Add to Home Screen. Open Clubmatch from there.',
    unavailable: 'This browser or app cannot show notifications.',
    failed: "Notifications could not be turned on. We'll try again when you next open the app.",
  },
  channels: { push: 'On your phone or computer', mail: 'By e-mail' },
  mail: {
    on: 'You can be reached by e-mail',
    off: 'You get no e-mail',
    to: {
      own: 'It goes to {{address}}. You can answer from the e-mail, without signing in.',
      listed:
        "It goes to your address on the club's member list. To get it at {{address}}, confirm that address.",
      nobody:
        'Confirm {{address}}, and you can get challenges and changes by e-mail, and answer from there.',
      refused:
        'E-mail to your address was refused. Check that {{address}} is right and confirm it, or change it under Account.',
      unavailable:
        "Your club's Clubmatch is not set up to send e-mail. If it were, you could get challenges and changes by e-mail, and answer from there. Your club can ask whoever runs the server.",
    },
    forAdmins:
      'This server sends no e-mail. With e-mail, members without notifications hear of challenges too, answer from their mailbox, and sign in without a password. Ask whoever runs the server to set SMTP_URL.',
    prove: 'E-mail me a link to confirm',
    sendAgain: 'Send the link again',
    sent: 'We sent a link to {{address}}. Open it, and tap its button.',
    switch: '{{kind}} by e-mail',
    footnote:
      'Until you choose, you get e-mail only while none of your devices gets notifications. What is urgent comes within minutes, and the rest at 8:00 or 17:00. What you already saw here is not e-mailed.',
  },
  kinds: {
    challenges: 'Challenges',
    matches: 'Changes to matches',
    reminders: 'Reminders',
    messages: 'Messages',
    results: 'Results',
    duos: 'Duos',
    games: 'Open games',
    announcements: 'Announcements',
  },
  hints: {
    challenges: 'New, accepted or declined',
    matches: 'Cancelled, or no court free',
    reminders: 'Before a match, and before a result counts without your answer',
    messages: 'Unless you have the chat open',
    results: 'To confirm, or disputed',
    duos: 'Invites and answers',
    games: 'Games that fit your level and times, a few a week',
    announcements: 'From the club, such as courts that are closed',
  },
  footnote: 'Whatever you choose here, everything is in your Agenda and its inbox.',
  refusals: {},
};
