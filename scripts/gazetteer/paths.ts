import path from 'node:path';

import { GAZETTEER_FILE_NAME } from '../../src/storage/gazetteer/format';

export const ASSET_PATH = path.resolve(__dirname, '../../assets/gazetteer', GAZETTEER_FILE_NAME);
export const SEED_PATH = path.resolve(__dirname, 'seed.csv');
