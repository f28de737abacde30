export const en = {
  refusals: {
    wrong_credentials: 'Wrong e-mail address or password',
    number_not_found: 'Number not found at an affiliated club',
    number_registered: 'Number already registered',
    club_not_chosen: 'This number is on the list of more than one club. Try again and choose one.',
    wrong_claim_code: 'This code is wrong or has expired',
    email_taken:
      'There is already an account with this address. Sign in, or use its password here if you left your club.',
    cannot_mail: 'No e-mail can be sent for this. Ask your club for help.',
    reset_link_expired: 'This link has expired or was already used',
  },
};
