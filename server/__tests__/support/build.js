// Worker threads and the command line run from dist/.
export { buildServer as setup } from '../../../scripts/steps.js';
