import type { Sport } from '@clubmatch/domain/sports';
import { useAction } from '@/client/action';
import { useQueued, useQueuedAction } from '@/client/outbox';
import { useQuery } from '@/client/query';

export const useEvenings = (sport?: Sport) => useQuery('evenings.list', sport ? { sport } : {});
export const useEvening = (id: string) => useQuery('evenings.get', { id });
export const useJoin = () => useAction('evenings.join');
export const useLeave = () => useAction('evenings.leave');

export const useAttend = () => useAction('rounds.attend');
export const useAddGuest = () => useAction('rounds.addGuest');
export const useStayTogether = () => useAction('rounds.stayTogether');
export const useDraw = () => useAction('rounds.draw');
export const useSwap = () => useAction('rounds.swap');
export const useRestartClock = () => useAction('rounds.restartClock');
export const useClose = () => useAction('rounds.close');
export const useEnterScore = () => useQueuedAction('rounds.score');

/** Scores that have not reached the server, or that it refused. */
export const useUnsentScores = () => useQueued('rounds.score');

export const useFollow = () => useAction('evenings.follow');
export const usePlan = () => useAction('evenings.plan');
export const useChangePlan = () => useAction('evenings.changePlan');
export const useSetState = () => useAction('evenings.setState');
export const useSetSkipped = () => useAction('evenings.setSkipped');
export const useMove = () => useAction('evenings.move');
export const useSetCourts = () => useAction('evenings.setCourts');
export const useOrganisers = () => useQuery('evenings.organisers');
export const useSetOrganiser = () => useAction('evenings.setOrganiser');
