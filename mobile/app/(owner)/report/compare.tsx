export { CompareScreen as default } from '@/components/Reports/CompareScreen';
