export { RankingScreen as default } from '@/features/ratings/ranking-screen';
