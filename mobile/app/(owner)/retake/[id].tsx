export { RetakeScreen as default } from '@/components/capture/RetakeScreen';
