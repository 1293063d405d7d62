export { ItemsScreen as default } from '@/components/items/ItemsScreen';
