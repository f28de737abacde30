import { type } from 'arktype';
import { ClubTime, Language, Sport } from './fields';
import { memberRoute } from './route';

export const membersRefusals = {} as const;

export const Me = type({
  id: 'string',
  name: 'string',
  photoId: 'string | null',
  isAdmin: 'boolean',
  language: Language,
  /** Empty until the profile has been set up. */
  sports: type({ sport: Sport, selfLevel: 'number' }).array(),
  club: {
    id: 'string',
    name: 'string',
    contactEmail: 'string | null',
    bookingUrl: 'string | null',
    /** The club's clock at the time of the reply, from which the app knows "today". */
    now: ClubTime,
  },
});
export type Me = typeof Me.infer;

export const members = {
  me: memberRoute('GET', '/me', 'The signed-in member and their club').output(Me),
};
