export const en = {
  name: 'Club name',
  city: 'City',
  contact: 'Contact the club',
  noContact: 'The club has given no e-mail address. Ask at the clubhouse.',
  copied: 'Copied',
  notCopied: 'Copying failed. Select the text instead.',
  interest: {
    title: "My club isn't listed",
    intro: 'Tell us which club you play at, and we will see whether it can join.',
    email: 'Your e-mail address',
    send: 'Send',
    thanks: 'Thank you!',
    thanksHint: 'We have noted {{club}}, and that we can reach you at {{email}}.',
  },
  invite: {
    title: 'Invite members',
    noLink: 'No link to share yet',
    localOnly:
      "This link works only on the computer that runs the server, so don't send it to members.",
    online: 'For the newsletter or group chat',
    message:
      '{{club}} is on Clubmatch! Find a clubmate of your level who is free when you are. Register with your federation number: {{url}}',
    copy: 'Copy invitation',
    clubhouse: 'For the clubhouse',
    qr: 'QR code of the invitation link',
    secret:
      'Whoever registers through this link or QR code is in at once. So share them with members only, not on a public website.',
    renew: 'Renew the link',
    renewQuestion: 'Renew the invitation link?',
    renewEffect:
      'Whoever then uses the old link or QR code waits for an admin to confirm them. Members who are in stay in.',
    saveQr: 'Save QR code',
    notSaved: 'The QR code could not be saved',
  },
  settings: {
    title: 'Club settings',
    contact: 'Contact address',
    contactHint:
      'An e-mail address. Members see it, and so does anyone whose number is already registered.',
    booking: 'Booking link',
    bookingHint: 'Where members book a court',
    zone: 'Time zone',
    zoneHint: 'Every time in the app is on this clock',
    zoneSearch: 'Search a large city',
    noZone: 'No zone found. Try your capital, by its English name.',
    appoint: 'Appoint an admin',
    appointHint: 'Choose a member from the list',
  },
  refusals: {
    no_public_url:
      "This server has no public address yet, so a link wouldn't work for members. Ask whoever runs it to set PUBLIC_URL.",
    unknown_time_zone: 'Choose a time zone from the list',
  },
};
