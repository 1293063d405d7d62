export { WholesalerScreen as default } from '@/components/reports/WholesalerScreen';
