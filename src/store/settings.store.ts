import type { Settings, UnitSystem } from '../domain/settings';
import { getSettings, updateSettings } from '../services/settings.service';
import { createQueryFunction, journalApi } from './api';

export const { useGetSettingsQuery, useUpdateSettingsMutation } = journalApi.injectEndpoints({
    endpoints: (build) => ({
        getSettings: build.query<Settings, void>({
            queryFn: createQueryFunction(getSettings),
            providesTags: ['Settings'],
        }),
        updateSettings: build.mutation<void, Partial<Settings>>({
            queryFn: createQueryFunction(updateSettings),
            invalidatesTags: ['Settings'],
        }),
    }),
});

/** The screens mount only after the settings have loaded, so every screen can call this. */
export function useSettings(): Settings {
    const { data: settings } = useGetSettingsQuery();
    if (!settings) {
        throw new Error('useSettings was called before the getSettings query resolved.');
    }
    return settings;
}

export function useUnits(): UnitSystem {
    return useSettings().units;
}
