export { BatchScreen as default } from '@/components/scans/BatchScreen';
