export { drawInvoicePdf } from './invoicePdf';
export { drawStatement } from './statement';
