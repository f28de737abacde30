import { matchesRoutes } from '../features/matches/routes';

export const moveMatchRoutes = { answerMove: matchesRoutes.answerMove };
