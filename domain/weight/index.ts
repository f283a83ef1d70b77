export { readWeightFile, readWeightFileInSteps } from './import/readWeightFile';
