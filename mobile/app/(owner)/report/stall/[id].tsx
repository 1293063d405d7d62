export { StallScreen as default } from '@/components/Reports/StallScreen';
