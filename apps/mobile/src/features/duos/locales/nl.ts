import type { en } from './en';

export const nl: typeof en = {
  title: "Duo's",
  findPartner: 'Zoek een vaste dubbelpartner',
  invite: 'Uitnodigen',
  inviteNamed: '{{name}} uitnodigen',
  invited: 'Uitgenodigd',
  sent: 'Uitnodiging naar {{name}} gestuurd',
  formed: '{{name}} en jij zijn nu een duo',
  accept: 'Duo vormen',
  invitesYou: '{{name}} wil je partner worden',
  until: 'Duo-uitnodiging · {{sport}} · tot {{date}}',
  declineTitle: 'Deze uitnodiging afslaan?',
  withdrawTitle: 'Deze uitnodiging intrekken?',
  dissolve: 'Opheffen',
  dissolveTitle: 'Je duo met {{name}} opheffen?',
  dissolveMessage:
    'Open uitdagingen en geplande wedstrijden vervallen. De rating blijft bewaard, voor als jullie weer samen gaan spelen.',
  bringPartner: 'Met een partner',
  withPartner: 'Met {{name}}',
  refusals: {
    already_in_duo: 'Je hebt al een duo in deze sport',
    partner_unavailable: 'Je kunt nu geen duo vormen met dit lid',
    already_invited: 'Je hebt dit lid al uitgenodigd',
    too_many_invites: 'Je hebt {{limit}} open uitnodigingen. Wacht op antwoord of trek er een in.',
    invite_closed: 'Deze uitnodiging staat niet meer open',
  },
};
