export { SetupGate as default } from '@/navigation/gates';
