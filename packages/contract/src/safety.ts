import { MAX_REPORT_NOTE, consents, reportKinds, reportReasons } from '@clubmatch/domain/safety';
import { type } from 'arktype';
import { ById, ClubTime, FederationNo, Id, NextCursor, Paging, Person, text } from './fields';
import { adminRoute, madeFrom, memberRoute } from './route';

export const safetyRefusals = { own_suspension: 409, not_a_junior: 409 } as const;

export const Consent = type.enumerated(...consents);
const Reason = type.enumerated(...reportReasons);
const Kind = type.enumerated(...reportKinds);

export const ConductReportForm = type({ reason: Reason, note: text(MAX_REPORT_NOTE, 0) });

/** `subjectId` is the member's message or post. A report of the member has none. */
const NewConductReport = ConductReportForm.merge({
  id: Id,
  memberId: Id,
  kind: Kind,
  'subjectId?': Id,
});
export type NewConductReport = typeof NewConductReport.infer;

export const ConductReport = type({
  id: 'string',
  at: ClubTime,
  kind: Kind,
  reason: Reason,
  note: 'string',
  /** The name, message or post as it was when it was reported. */
  quote: 'string',
  reporter: Person,
  reported: Person,
  entry: { federationNo: 'string', fullName: 'string', suspended: 'boolean', isAdmin: 'boolean' },
});
export type ConductReport = typeof ConductReport.infer;

export const safety = {
  standing: memberRoute('GET', '/me/standing', 'Who can find and meet you')
    .meta(madeFrom('profile'))
    .output(
      /** `consent` is null for an adult. */
      type({ hidden: 'boolean', offRanking: 'boolean', consent: Consent.or('null') }),
    ),
  hide: memberRoute('PUT', '/me/hidden', 'Stay out of Find, or come back').input(
    type({ hidden: 'boolean' }),
  ),
  setOffRanking: memberRoute(
    'PUT',
    '/me/off-ranking',
    'Stay out of the Ranking and the Feed, or come back',
  ).input(type({ offRanking: 'boolean' })),
  blocks: memberRoute('GET', '/blocks', 'The members that you have blocked')
    .meta(madeFrom())
    .output(type({ items: Person.array() })),
  block: memberRoute('PUT', '/blocks/{id}', 'Block a member, and end what you had planned').input(
    ById,
  ),
  unblock: memberRoute('DELETE', '/blocks/{id}', 'Lift your block').input(ById),
  report: memberRoute('POST', '/reports', 'Report a member, message or post to the admins').input(
    NewConductReport,
  ),

  reports: adminRoute('GET', '/admin/reports', 'Open reports, oldest first')
    .meta(madeFrom('admin'))
    .input(Paging)
    .output(type({ items: ConductReport.array(), next: NextCursor, total: 'number' })),
  settleReport: adminRoute(
    'POST',
    '/admin/reports/{id}/outcome',
    'Close a report, and remove what was reported or suspend its member',
  ).input(ById.merge({ remove: 'boolean', suspend: 'boolean' })),
  setSuspended: adminRoute(
    'PUT',
    '/admin/members/{federationNo}/suspended',
    'Suspend a member, or lift that',
  ).input(type({ federationNo: FederationNo, suspended: 'boolean' })),
  setConsent: adminRoute(
    'PUT',
    '/admin/claims/{id}/consent',
    "Record whom a junior's guardian lets them meet",
  ).input(ById.merge({ consent: Consent })),
};
