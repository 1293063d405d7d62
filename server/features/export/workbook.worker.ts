export { writeWorkbook as default } from './workbook';
