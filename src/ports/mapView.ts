import type { Bounds, Coordinate } from '../domain/geo';
import type { MapInsets, MapLine, MapMarker, MapViewport } from '../domain/map/types';

export type { MapLine, MapMarker, MapViewport };

/** A value that changes on every frame of a drag. Only its subscribers render again. */
export interface ExternalValue<Value> {
    subscribe(listener: () => void): () => void;
    getSnapshot(): Value;
}

export type MapType = 'standard' | 'satellite';

/** The props of both the platform's map and the offline map. Each fills its parent. */
export interface MapViewProps {
    /** The map fits this box when it mounts and whenever the object's identity changes. */
    focusBounds: Bounds;
    /** Replaces the zoom that would fit `focusBounds`. */
    focusZoom?: number;
    insets?: MapInsets;
    lines: MapLine[];
    /** A distance marker, an unsaved place or a label is hidden where it would cover another. */
    markers: MapMarker[];
    cursor?: ExternalValue<Coordinate | null>;
    /** False turns off panning and zooming, for a map in a scrolling page. Taps still work. */
    isInteractive: boolean;
    mapType?: MapType;
    accessibilityLabel: string;
    /** `toleranceM` is the ground size of a fingertip at the current zoom. */
    onPress?: (coordinate: Coordinate, toleranceM: number) => void;
    onLongPress?: (coordinate: Coordinate) => void;
    /** Reports places, hikes, clusters and photos. A tap on another marker calls `onPress`. */
    onMarkerPress?: (markerId: string) => void;
    /** Called after the first layout and after each movement ends. */
    onViewportChange?: (viewport: MapViewport) => void;
}
