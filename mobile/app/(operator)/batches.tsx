export { BatchesScreen as default } from '@/components/scans/BatchesScreen';
