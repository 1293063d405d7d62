export { FirstOperatorScreen as default } from '@/components/auth/FirstOperatorScreen';
