export { PendingScreen as default } from '@/components/auth/PendingScreen';
