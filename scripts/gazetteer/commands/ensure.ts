import { ensureGazetteer } from '../build';
import { runCommand } from './runCommand';

runCommand(ensureGazetteer);
