export { ReportsScreen as default } from '@/components/Reports/ReportsScreen';
