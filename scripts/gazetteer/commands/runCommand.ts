import { deleteTemporaryDirectories } from '../../../test/support/testContext';

/** Prints a failure as one line on stderr and sets the exit code. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
    try {
        await command();
    } catch (error) {
        console.error(`Error: ${(error as Error).message}`);
        process.exitCode = 1;
    } finally {
        await deleteTemporaryDirectories();
    }
}
