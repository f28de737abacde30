export { NewGameScreen as default } from '@/features/games/new-game-screen';
