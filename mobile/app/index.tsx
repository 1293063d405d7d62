export { FirstScreen as default } from '@/components/navigation/FirstScreen';
