import type { Place, Spot } from '../domain/place';
import { findOrInsertPlace } from '../storage/spot.repository';
import type { ServiceContext } from './context';

/** Returns the saved place for `spot`, and creates it when there is none. */
export function saveSpot({ journal, generateId }: ServiceContext, spot: Spot): Promise<Place> {
    return journal.write((sql) => findOrInsertPlace(sql, spot, generateId()));
}
