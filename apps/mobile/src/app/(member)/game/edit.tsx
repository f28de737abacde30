export { EditGameScreen as default } from '@/features/games/edit-game-screen';
