export { hometaxSheet } from './hometaxSheet';
export { drawInvoicePdf } from './invoicePdf';
export { drawStatement } from './statement';
