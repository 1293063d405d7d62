import '../global.css';

export { AppRoot as default } from '@/components/navigation/AppRoot';
