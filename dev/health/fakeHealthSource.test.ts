import { describeHealthSourceContract } from '../../test/support/health/healthSourceContract';
import { createFakeHealthSource } from './fakeHealthSource';

describeHealthSourceContract(createFakeHealthSource);
