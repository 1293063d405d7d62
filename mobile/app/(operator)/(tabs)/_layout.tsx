export { OperatorTabs as default } from '@/components/navigation/OperatorTabs';
