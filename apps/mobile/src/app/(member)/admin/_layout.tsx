export { AdminGate as default } from '@/navigation/gates';
