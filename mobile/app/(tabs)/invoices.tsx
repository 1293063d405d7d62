export { InvoicesScreen as default } from '@/components/invoices/InvoicesScreen';
