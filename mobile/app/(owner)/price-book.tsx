export { PriceBookScreen as default } from '@/components/priceBook/PriceBookScreen';
