export { healthKitSource as healthSource } from './healthKitSource';
