import { deedNotice, plainNotice } from '../notifications/deeds';

export const duoNotices = {
  pending: deedNotice(
    'duos',
    ['Samen een duo?', 'wil een duo met je vormen.'],
    ['Duo invite', 'wants to form a duo with you.'],
  ),
  accepted: deedNotice(
    'duos',
    ['Jullie zijn een duo', 'heeft je uitnodiging aangenomen.'],
    ['You are a duo', 'accepted your invite.'],
  ),
  declined: deedNotice(
    'duos',
    ['Geen duo', 'heeft je uitnodiging afgeslagen.'],
    ['No duo', 'declined your invite.'],
  ),
  dissolved: plainNotice(
    'duos',
    ['Duo opgeheven', 'Je kunt een nieuwe partner zoeken.'],
    ['Duo dissolved', 'You can look for a new partner.'],
  ),
};
