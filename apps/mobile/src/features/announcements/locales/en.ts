export const en = {
  title: 'Announcements',
  fromClub: 'From the club',
  empty: 'Nothing is pinned',
  effect:
    'An announcement is pinned at the top of the Feed, and members get a notification or an e-mail.',
  new: 'New announcement',
  text: 'Message',
  audience: 'For whom',
  wholeClub: 'The whole club',
  until: 'Pinned up to and including',
  pinnedTo: 'Pinned up to and including {{date}}',
  post: 'Post and notify',
  posted: 'Posted',
  remove: 'Take down',
  removeQuestion: 'Take this announcement down?',
  removeEffect:
    'It leaves the Feed and every inbox. Notifications and e-mails that were sent stay.',
  refusals: {
    pin_date_invalid: 'Choose a date from today up to {{days}} days ahead',
    too_many_pinned: 'At most {{limit}} can be pinned at once. Take one down first.',
  },
};
