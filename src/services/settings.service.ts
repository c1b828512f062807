import type { Settings } from '../domain/settings';
import { getStoredSettings, updateStoredSettings } from '../storage/settings.repository';
import type { ServiceContext } from './context';

const UNITS_KEY = 'units';

export async function getSettings({ journal, keyValueStore }: ServiceContext): Promise<Settings> {
    const [storedSettings, units] = await Promise.all([
        journal.read(getStoredSettings),
        // An unreadable key-value store must not keep the journal closed.
        keyValueStore.getItem(UNITS_KEY).catch(() => null),
    ]);
    return { ...storedSettings, units: units === 'imperial' ? 'imperial' : 'metric' };
}

export async function updateSettings(
    { journal, keyValueStore }: ServiceContext,
    { units, ...storedSettings }: Partial<Settings>,
): Promise<void> {
    await journal.write((sql) => updateStoredSettings(sql, storedSettings));
    if (units) {
        await keyValueStore.setItem(UNITS_KEY, units);
    }
}
