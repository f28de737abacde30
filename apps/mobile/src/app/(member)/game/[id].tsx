export { GameScreen as default } from '@/features/games/game-screen';
