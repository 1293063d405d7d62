export { MissingScreen as default } from '@/components/navigation/MissingScreen';
