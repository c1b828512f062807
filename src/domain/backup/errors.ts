import { UserFacingError } from '../errors';
import { formatByteCount } from '../format';

export class DamagedBackupError extends UserFacingError {
    /** `reason` completes the sentence "This backup is damaged: …". */
    constructor(reason: string, options?: ErrorOptions) {
        super(`This backup is damaged: ${reason}.`, options);
    }
}

export class ForeignArchiveError extends UserFacingError {
    /** `reason` completes the sentence "This is not a Ridgebook backup: …". */
    constructor(reason: string, options?: ErrorOptions) {
        super(`This is not a Ridgebook backup: ${reason}.`, options);
    }
}

export class NewerBackupError extends UserFacingError {
    constructor() {
        super('Backup made by a newer version of Ridgebook. Update the app, then try again.');
    }
}

export class InsufficientSpaceError extends UserFacingError {
    constructor(requiredBytes: number, freeBytes: number) {
        super(
            `Not enough storage. This needs ${formatByteCount(requiredBytes)}, and the phone has ${formatByteCount(freeBytes)} free.`,
        );
    }
}
