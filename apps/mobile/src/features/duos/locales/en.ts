export const en = {
  title: 'Duos',
  findPartner: 'Look for a regular doubles partner',
  invite: 'Invite {{name}}',
  invited: 'Invited',
  sent: 'Duo invite sent to {{name}}',
  formed: 'You and {{name}} are a duo',
  accept: 'Form the duo',
  invitesYou: '{{name}} wants to be your partner',
  until: 'Duo invite · {{sport}} · until {{date}}',
  declineTitle: 'Decline this invite?',
  withdrawTitle: 'Withdraw this invite?',
  dissolve: 'Dissolve',
  dissolveTitle: 'Dissolve your duo with {{name}}?',
  dissolveMessage:
    'Its open challenges and coming matches are called off. Its rating is kept, in case you pair up again.',
  refusals: {
    already_in_duo: 'You already have a duo in this sport',
    partner_unavailable: "You can't form a duo with this member right now",
    already_invited: 'You already invited this member',
    too_many_invites: 'You have {{limit}} open invites. Wait for an answer, or withdraw one.',
    invite_closed: 'This invite is no longer open',
  },
};
