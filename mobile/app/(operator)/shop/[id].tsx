export { ShopScreen as default } from '@/components/queue/ShopScreen';
