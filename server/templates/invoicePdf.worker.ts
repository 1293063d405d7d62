export { drawInvoicePdf as default } from './invoicePdf';
