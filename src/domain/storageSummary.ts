export interface StoredItems {
    count: number;
    sizeBytes: number;
}

/** What the journal holds. The size of `hikes` covers their notes, the places and the indexes. */
export interface StorageSummary {
    hikes: StoredItems;
    routes: StoredItems;
    photos: StoredItems;
    videos: StoredItems;
    placeCount: number;
}

export function getTotalSizeBytes({ hikes, routes, photos, videos }: StorageSummary): number {
    return hikes.sizeBytes + routes.sizeBytes + photos.sizeBytes + videos.sizeBytes;
}
