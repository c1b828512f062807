import type { Bounds, Coordinate } from '../geo';
import type { PlaceKind } from '../place';

export interface MapLine {
    id: string;
    /** Segments are drawn separately and never joined. */
    segments: Coordinate[][];
    /** Draws the line faintly while another one is selected. */
    isDimmed?: boolean;
}

export type MarkerAppearance =
    | { type: 'start' | 'end' | 'hike' | 'userLocation' | 'droppedPin' }
    | { type: 'distance'; label: string }
    | {
          type: 'place';
          kind: PlaceKind;
          isSaved: boolean;
          label?: string;
          isLabelAbove?: boolean;
          isSelected?: boolean;
      }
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

/** The edges of a map, in points, that other controls cover. */
export interface MapInsets {
    top: number;
    bottom: number;
}

export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

/** `x` and `y` are the world point at the centre of the view. `x` may leave the range 0 to 1. */
export type Camera = {
    x: number;
    y: number;
    zoom: number;
};
