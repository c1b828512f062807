import type { Bounds, Coordinate } from '../domain/geo';
import type { PlaceKind } from '../domain/place';

export interface MapLine {
    id: string;
    /** Segments are drawn separately and never joined. */
    segments: Coordinate[][];
    /** Draws the line faintly while another one is selected. */
    isDimmed?: boolean;
}

export type MarkerAppearance =
    | { type: 'start' | 'end' | 'userLocation' | 'droppedPin' }
    | { type: 'distance'; label: string }
    | { type: 'place'; kind: PlaceKind; isSaved: boolean; label?: string; isSelected?: boolean }
    | { type: 'cluster'; count: number }
    | { type: 'photo'; thumbnailUri: string | null; count: number };

export interface MapMarker {
    id: string;
    coordinate: Coordinate;
    appearance: MarkerAppearance;
    accessibilityLabel: string;
}

export interface MapViewport {
    center: Coordinate;
    bounds: Bounds;
    /** The Web Mercator zoom level: the world is 256 × 2^zoom points wide. */
    zoom: number;
}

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
    /** The edges, in points, that other controls cover. */
    insets?: { top: number; bottom: number };
    lines: MapLine[];
    markers: MapMarker[];
    cursor?: ExternalValue<Coordinate | null>;
    /** False turns off panning and zooming, for a map in a scrolling page. Taps still work. */
    isInteractive: boolean;
    mapType?: MapType;
    accessibilityLabel: string;
    /** `toleranceM` is the ground size of a fingertip at the current zoom. */
    onPress?: (coordinate: Coordinate, toleranceM: number) => void;
    onLongPress?: (coordinate: Coordinate) => void;
    onMarkerPress?: (markerId: string) => void;
    /** Called after the first layout and after each movement ends. */
    onViewportChange?: (viewport: MapViewport) => void;
}
