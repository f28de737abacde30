import { randomUUID } from 'node:crypto';
import type { NewReport } from '@clubmatch/contract/safety';

/** Of the member themselves, unless `more` names their message or post. */
export const reportOf = (
  { id: memberId }: { id: string },
  more: Partial<NewReport> = {},
): NewReport => ({
  id: randomUUID(),
  memberId,
  kind: 'member',
  reason: 'harassment',
  note: '',
  ...more,
});
