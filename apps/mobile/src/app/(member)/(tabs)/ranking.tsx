import { RankingScreen } from '@/features/ratings/ranking-screen';
import { needsConsent } from '@/features/safety/awaiting-consent';

export default needsConsent('ranking', RankingScreen);
