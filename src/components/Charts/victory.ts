/**
 * The only module that imports victory-native. Metro keeps everything that the package's root
 * exports, which would exceed the bundle budget, so each component comes from its own file. These
 * paths are not a documented API: package.json pins the exact version for that reason.
 */
export { VictoryArea } from 'victory-native/lib/components/victory-area';
export { VictoryAxis } from 'victory-native/lib/components/victory-axis';
export { VictoryBar } from 'victory-native/lib/components/victory-bar';
