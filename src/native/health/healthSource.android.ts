export { healthConnectSource as healthSource } from './healthConnectSource';
