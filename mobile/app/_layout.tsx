import '../global.css';

export { AppRoot as default } from '@/components/navigation/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';
