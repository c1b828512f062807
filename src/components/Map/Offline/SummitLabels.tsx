import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getBoundsRadiusM } from '../../../domain/map/bounds';
import { getViewport } from '../../../domain/map/camera';
import type { Box, MarkerLayout } from '../../../domain/map/markerLayout';
import { getSpotKey } from '../../../domain/place';
import { selectSummitLabels } from '../../../domain/map/summitLabels';
import type { Shape } from '../../../domain/map/svgPath';
import type { Camera, MapInsets, Size } from '../../../domain/map/types';
import { useFindNearbySpotsQuery } from '../../../store/map.store';
import { LabelledSymbol } from '../Markers/LabelledSymbol';
import { Anchor, type AnchorSpace } from './Anchor';
import { useStyles } from './style';

const MAX_RADIUS_M = 400_000;
const EDGE_MARGIN = 4;

interface SummitLabelsProps extends AnchorSpace {
    camera: Camera;
    insets: MapInsets;
    markerLayout: MarkerLayout;
    routeShapes: Shape[];
}

/** Returns the corner that the expand button of an inline map covers. */
function getExpandButtonBox({ width }: Size): Box {
    return { left: width - 64, right: width, top: 0, bottom: 60 };
}

/** Names the summits in view. Without the gazetteer the map simply has no names. */
export function SummitLabels(props: SummitLabelsProps): ReactElement {
    const { camera, liveCamera, size, insets, markerLayout, routeShapes } = props;
    const styles = useStyles();
    const { bounds } = getViewport(camera, size);
    const hasNames = getBoundsRadiusM(bounds) <= MAX_RADIUS_M;
    const { data } = useFindNearbySpotsQuery(
        hasNames ? { bounds, kindGroups: [['summit']] } : skipToken,
    );
    const summits = hasNames ? data : undefined;

    const labelledSummits = useMemo(() => {
        const markerLabels = markerLayout.markers.map(({ appearance }) =>
            appearance.type === 'place' ? appearance.label : undefined,
        );
        const unmarkedSummits = (summits ?? []).filter(({ name }) => !markerLabels.includes(name));
        return selectSummitLabels(unmarkedSummits, {
            camera,
            size,
            routeShapes,
            area: {
                left: EDGE_MARGIN,
                right: size.width - EDGE_MARGIN,
                top: insets.top + EDGE_MARGIN,
                bottom: size.height - insets.bottom - EDGE_MARGIN,
            },
            occupiedBoxes: [...markerLayout.occupiedBoxes, getExpandButtonBox(size)],
        });
    }, [summits, camera, size, insets, markerLayout, routeShapes]);

    return (
        <View aria-hidden style={[styles.fill, styles.passThrough]}>
            {labelledSummits.map((summit) => (
                <Anchor
                    key={getSpotKey(summit)}
                    coordinate={summit}
                    liveCamera={liveCamera}
                    size={size}
                >
                    <LabelledSymbol label={summit.name}>
                        <View style={styles.summitSymbol} />
                    </LabelledSymbol>
                </Anchor>
            ))}
        </View>
    );
}
