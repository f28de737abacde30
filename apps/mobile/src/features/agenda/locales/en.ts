export const en = {
  title: 'Agenda',
  incoming: 'Needs your answer',
  coming: 'Coming up',
  outgoing: 'Waiting for an answer',
  played: 'Awaiting a result',
  calledOff: 'Called off',
  emptyTitle: 'Nothing planned',
  emptyMessage: 'Challenge a clubmate who is free when you are.',
  refusals: {},
};
