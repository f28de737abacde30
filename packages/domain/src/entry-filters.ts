/** The parts of a club's member list that an admin can ask for. */
export const entryFilters = [
  'all',
  'registered',
  'unregistered',
  'unconfirmed',
  'without_code',
  'mail_refused',
  'without_consent',
  'admins',
  'inactive',
  'suspended',
] as const;
