import { hasSampleData } from './sampleData';

export const describeWithSamples = hasSampleData ? describe : describe.skip;
