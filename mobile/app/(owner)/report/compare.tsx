export { CompareScreen as default } from '@/components/reports/CompareScreen';
