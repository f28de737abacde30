import type { ProfileForm } from '@clubmatch/contract/members';
import { sports } from '@clubmatch/domain/sports';
import { call } from '@/client/api';
import { withEdits } from '@/ui/form-edits';

export type Profile = typeof ProfileForm.inferIn;

async function latestProfile(): Promise<Profile> {
  const [me, { gender, items }] = await Promise.all([call('members.me'), call('members.levels')]);
  const played = items.filter(({ sport }) => me.sports.some((each) => each.sport === sport));
  return {
    name: me.name,
    gender,
    sports: played.map(({ sport, selfLevel, singlesRating, doublesRating }) => ({
      sport,
      selfLevel: selfLevel as Profile['sports'][number]['selfLevel'],
      singlesRating,
      doublesRating,
    })),
  };
}

/** Each sport counts as a field of its own, so that ticking one leaves the others as they are. */
const bySport = ({ sports: played }: Profile) =>
  Object.fromEntries(sports.map((sport) => [sport, played.find((each) => each.sport === sport)]));

/** The profile as the server has it, with only what the member changed since the form opened. */
export async function editedProfile(opened: Profile, typed: Profile): Promise<Profile> {
  const latest = await latestProfile();
  const played = withEdits(bySport(latest), bySport(opened), bySport(typed));
  return {
    ...withEdits(latest, opened, typed),
    sports: Object.values(played).filter((each) => each !== undefined),
  };
}
