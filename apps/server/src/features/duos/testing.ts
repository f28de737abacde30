import type { Sport } from '@clubmatch/domain/sports';
import type { TestMember } from '../../testing/scenario';
import { pairUp } from './forming';

/** A duo without an invite. Answers with its id. */
export const formDuo = (one: TestMember, other: TestMember, sport: Sport) =>
  one.act((scope) => pairUp(scope, sport, one.id, other.id));
