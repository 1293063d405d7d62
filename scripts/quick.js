import { install, run } from './steps.js';

await install();
run('npx vitest run domain/ /changes.test /receipts.test /papers.test /invoiceClosing.test');
run('npx tsc -p .');
