export { ScanScreen as default } from '@/components/scans/ScanScreen';
