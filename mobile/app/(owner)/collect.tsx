export { CollectScreen as default } from '@/components/invoices/CollectScreen';
