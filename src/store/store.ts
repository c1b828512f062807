import { configureStore, type Store } from '@reduxjs/toolkit';

import type { ServiceAdapters } from '../ports/adapters';
import { createServiceContext } from '../services/context';
import { journalApi } from './api';

export function createAppStore(adapters: ServiceAdapters): Store {
    return configureStore({
        reducer: { [journalApi.reducerPath]: journalApi.reducer },
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: createServiceContext(adapters) },
                // Route analyses hold typed arrays and are too large to walk on every action.
                serializableCheck: false,
                immutableCheck: false,
            }).concat(journalApi.middleware),
        devTools: false,
    });
}
