export const rules = {
  title: 'House rules',
  motto: 'Behave here as you would at the club',
  each: {
    respect: {
      title: 'Treat everyone with respect',
      text: 'Harassment, threats, discrimination and sexual or offensive content are not tolerated. No means no, also to a challenge.',
    },
    yourself: {
      title: 'Be yourself',
      text: 'Use your own federation number, and a name and photo by which clubmates know you.',
    },
    turnUp: {
      title: 'Turn up, or say so in time',
      text: 'Others keep that hour free for you.',
    },
    fair: { title: 'Report the real score', text: 'Dispute a result only if it is wrong.' },
    purpose: {
      title: 'Keep it about playing',
      text: "No advertising, and no passing on of other people's details or messages.",
    },
    juniors: {
      title: 'Look out for juniors',
      text: 'Members under {{age}} take part with the consent of a parent or guardian. Write nothing to them that their parent could not read.',
    },
  },
  broken: 'If somebody breaks the rules',
  brokenText:
    "Report or block them with the three dots on their page, their post or your chat. The club's admins can remove what was reported and suspend the member. If anyone is in danger, call the emergency number.",
};

export const privacy = {
  title: 'Privacy',
  motto: 'Your data is for arranging games at your club',
  intro: 'Clubmatch has no advertising and no trackers. Its one cookie keeps you signed in.',
  what: 'What is stored, and for how long',
  stored: {
    list: {
      title: "The club's member list",
      text: 'Your name and federation number, and your e-mail address, date of birth, end date, gender and KNLTB ratings if the club entered them. Whether you are active, an admin or suspended, blocks against you, and a hash of an address that refused your claim code go with this entry.',
      kept: "The club's own record. It stays when you delete your account, except for the gender and the ratings.",
    },
    account: {
      title: 'Your account',
      text: 'Your e-mail address, a hash of your password, of your calendar link and of any link or code that you were given, how your address and number were confirmed, which member you used last, and when you registered and accepted the house rules. Everybody who shares an account can open all of its members.',
      kept: 'Until you delete it, or {{accountWithoutClub}} days after your last club has released your number, or left your registration unconfirmed.',
    },
    profile: {
      title: 'Your profile',
      text: "Your name, photo, sports, levels, KNLTB ratings, gender if you give it, times, partner posts, kudos, favourites, blocks and settings, and for a junior their guardian's consent. A block keeps the name that the other had at that time.",
      kept: 'Until your account is deleted. An exception to your times goes {{availabilityException}} days after its last date.',
    },
    play: {
      title: 'What you played',
      text: 'Challenges, games and their waiting lists, duos, matches, who booked their court, scores and ratings, your notes and reasons for a dispute, and the names and levels of guests whom you bring.',
      kept: 'These are your opponents\' history too, so they stay. After deletion they read "Former member", without your notes or your guests\' names.',
    },
    groups: {
      title: 'Your groups',
      text: 'Which groups you started or are in, your role, and your answer for each date. The others in a group see that answer, also when it is a holiday or another match, and how often you played and sat out.',
      kept: 'Your role until you leave the group, and your answers until your account is deleted. The name of a group stays with the group.',
    },
    evenings: {
      title: 'Club evenings',
      text: 'Which evenings you signed up for and checked in at, whom you asked for as a partner, with whom you played, your scores, and whether you are an organiser. On the night, a screen in the clubhouse can show your short name to anybody with its link.',
      kept: 'Rounds and scores stay. After deletion your name reads "Former member".',
    },
    messages: {
      title: 'Chat messages',
      text: 'What you wrote and when, in direct and group chats too, and how far you have read.',
      kept: 'The text is erased after {{messages}} days, or when your account is deleted.',
    },
    notices: {
      title: 'Your inbox and e-mails',
      text: 'What you were told and when you read it, the club’s announcements, a hash of each link that was e-mailed to you and the address that it went to, e-mails that wait to be sent, when your last e-mails went out, and whether your address refused one. E-mails hold no tracking.',
      kept: '{{notices}} days, or until your account is deleted. An announcement goes {{notices}} days after its last day in the Feed.',
    },
    invitations: {
      title: 'Invitations by e-mail',
      text: "Whether the club's invitation reached you, which clubmate invited you to play, for when and with what note, and a hash of each link. If your club allows it, an adult member who types your name sees that you are on the list, and never your address.",
      kept: 'Links and invitations to play: {{notices}} days. The club\'s invitation: as long as you are on the list. If you say "never again", a hash of your address stays, so that it keeps working.',
    },
    fingerprints: {
      title: 'Fingerprints of what you sent',
      text: 'A hash of each challenge, game, score or other item that you sent, and when, so that sending it twice counts once.',
      kept: '{{messages}} days, or until your account is deleted.',
    },
    signIns: {
      title: 'Your sign-ins',
      text: 'The kind of browser, when it was used, a hash of the key that keeps it signed in, and its address for notifications. To limit guessing, tries are counted under a hash of the network address or e-mail address.',
      kept: 'Until you sign out, or {{signIn}} days after the last use. Expired counts are cleared daily.',
    },
    reports: {
      title: 'Reports',
      text: 'Who reported whom and why, with a copy of the name, message or post.',
      kept: 'Until an admin closes the report, even if an account is deleted first.',
    },
    log: {
      title: 'The admin log',
      text: 'What admins changed, with the name and number concerned. For an import, also what it changed in your entry on the list; that goes when you delete your account.',
      kept: '{{adminLog}} days.',
    },
    bookings: {
      title: "The club's bookings",
      text: 'Which court is booked when, and the note that an admin types with it. The names in a booking file or feed are not stored with them.',
      kept: "The club's own record, until an admin removes it.",
    },
    interest: {
      title: 'Requests for a new club',
      text: 'The club, city and e-mail address that you enter under "My club isn\'t listed".',
      kept: '{{interestRequest}} days.',
    },
    backups: {
      title: 'Backups',
      text: 'Copies of all this, in which deleted data lives on for a while.',
      kept: "Clubmatch's own daily, weekly and monthly backups: up to {{backup}} days. Whoever runs the server may keep others; your club can ask for how long.",
    },
  },
  who: 'Who sees it',
  readers: {
    clubmates: {
      title: 'Clubmates',
      text: 'Your name, photo, level, rating, results and posts, the games and evenings that you join, and the hours at which you are both free, never your whole week. Other clubs see nothing. Members under {{age}} are seen only with the consent of a parent or guardian.',
    },
    admins: {
      title: "Your club's admins",
      text: 'Also the member list, disputed results and reports. Of your chats they see only a message that is reported.',
    },
    operator: {
      title: 'Whoever runs the server',
      text: 'They manage the database for your club, and so can reach all that is in it. Chats are not end-to-end encrypted.',
    },
    services: {
      title: 'Other services',
      text: "If you allow notifications, their text passes through Expo and Apple or Google, or encrypted through your browser's push service. E-mail passes through a mail provider. If you subscribe a calendar, its provider sees your matches and club evenings.",
    },
    device: {
      title: 'This device',
      text: 'So that it works offline, the app keeps your sign-in and profile, every tab, your plans and latest chats, and what you have typed or not yet sent. Signing out clears all that. The language and sport that you chose stay, and so do files that you downloaded.',
    },
  },
  rights: 'You decide',
  rightsText:
    'In Profile you can correct your profile, hide from Find, stay out of the Ranking and Feed, download your data and delete your account. If you cannot sign in, choose "Delete account" below. For the member list, or any question, ask your club.',
};
