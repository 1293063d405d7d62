export { ShopReviewScreen as default } from '@/components/queue/ShopReviewScreen';
