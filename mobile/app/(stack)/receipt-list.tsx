export { ReceiptListScreen as default } from '@/components/receipts/ReceiptListScreen';
