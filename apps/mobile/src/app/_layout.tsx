export { CrashScreen as ErrorBoundary } from '@/navigation/dead-ends';
export { Root as default } from '@/navigation/root';
