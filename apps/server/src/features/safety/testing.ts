import { randomUUID } from 'node:crypto';
import type { NewConductReport } from '@clubmatch/contract/safety';

/** Of the member themselves, unless `more` names their message or post. */
export const reportOf = (
  { id: memberId }: { id: string },
  more: Partial<NewConductReport> = {},
): NewConductReport => ({
  id: randomUUID(),
  memberId,
  kind: 'member',
  reason: 'harassment',
  note: '',
  ...more,
});
