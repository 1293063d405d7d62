export { StallScreen as default } from '@/components/reports/StallScreen';
