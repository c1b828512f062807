import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process.env`, and only the original changes the zone of `Date`.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = environment.TZ;

/** Sets the device's time zone to an IANA name, until `resetTimeZone` is called. */
export function setTimeZone(timeZone: string): void {
    environment.TZ = timeZone;
}

export function resetTimeZone(): void {
    if (initialTimeZone === undefined) {
        delete environment.TZ;
    } else {
        environment.TZ = initialTimeZone;
    }
}
