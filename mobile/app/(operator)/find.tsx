export { FindScreen as default } from '@/components/queue/FindScreen';
