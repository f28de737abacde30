export { SignedOutGate as default } from '@/navigation/gates';
