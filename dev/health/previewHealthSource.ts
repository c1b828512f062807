import once from 'lodash/once';

import type { HealthSource } from '../../src/ports/healthSource';
import { previewDialogs } from '../adapters/previewDialogs';
import { buildDemoWorkouts } from './demoWorkouts';
import {
    createFakeHealthSource,
    createHealthStore,
    type HealthStore,
    type StoredWorkout,
} from './fakeHealthSource';

/** The fake, with a dialog in place of the system settings. It builds its workouts on first use. */
export function createPreviewHealthSource(
    fields: Partial<Omit<HealthStore, 'workouts'>> = {},
    buildWorkouts: () => StoredWorkout[] = buildDemoWorkouts,
): HealthSource {
    const getWorkouts = once(buildWorkouts);
    const store: HealthStore = {
        ...createHealthStore(fields),
        get workouts() {
            return getWorkouts();
        },
    };
    return {
        ...createFakeHealthSource(store),
        async openSettings() {
            const isGranted = await previewDialogs.requestConfirmation({
                title: 'System settings',
                message: 'On a phone, this opens the system’s settings for health access.',
                confirmLabel: 'Allow everything',
            });
            if (isGranted) {
                Object.assign(store, {
                    availability: 'available',
                    permissionStatus: 'granted',
                    deniedMetrics: [],
                });
            }
            // React Native for Web reports this event as a return to the foreground.
            document.dispatchEvent(new Event('visibilitychange'));
        },
    };
}
