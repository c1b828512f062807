import { configureGlobal } from 'fast-check';

import { deleteTemporaryDirectories } from './testContext';

configureGlobal({ seed: 20270110 });

afterAll(deleteTemporaryDirectories);
