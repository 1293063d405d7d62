export { WholesalersScreen as default } from '@/components/wholesalers/WholesalersScreen';
