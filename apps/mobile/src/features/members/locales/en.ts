export const en = {
  refusals: {
    level_locked: 'You have a rated result in this sport, so your level now follows your results',
    photo_unreadable: 'This picture cannot be read. Choose a JPEG or PNG photo.',
    number_listed: 'This number is already on the list',
    born_in_future: 'This date is in the future',
    entry_has_history:
      'Somebody has registered with this number before, so it can only be deactivated',
    entry_inactive: 'Reactivate this member first',
    last_admin: 'The club needs an admin. First appoint another member who has registered.',
  },
};
