import { UserFacingError } from '../errors';
import { ForeignArchiveError } from './errors';
import { DATA_FILE_NAME } from './records';

/** Matches an absolute path, a drive letter and a `..` segment, with either separator. */
const ESCAPING_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

export function rejectEscapingPaths(entryPaths: string[]): void {
    const escapingPath = entryPaths.find((entryPath) => ESCAPING_PATH_PATTERN.test(entryPath));
    if (escapingPath !== undefined) {
        throw new UserFacingError(
            `This archive is not safe to open: “${escapingPath.slice(0, 100)}” points outside it.`,
        );
    }
}

/**
 * Returns the directory that holds data.json, with a trailing slash, or '' for the archive's root.
 * A backup that was unzipped and zipped again has an enclosing directory.
 */
export function findBackupRoot(entryPaths: string[]): string {
    const roots = entryPaths
        .filter((entryPath) => `/${entryPath}`.endsWith(`/${DATA_FILE_NAME}`))
        .filter((entryPath) => !entryPath.startsWith('__MACOSX/'))
        .map((entryPath) => entryPath.slice(0, -DATA_FILE_NAME.length));
    if (roots.length === 0) {
        throw new ForeignArchiveError(`it has no ${DATA_FILE_NAME} inside`);
    }
    if (roots.length > 1) {
        throw new UserFacingError(
            `This archive holds more than one ${DATA_FILE_NAME}. Choose one that holds a single backup.`,
        );
    }
    return roots[0];
}
