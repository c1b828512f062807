import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatCoordinate } from '../../../domain/format';
import type { Spot } from '../../../domain/place';
import { useSaveSpotMutation } from '../../../store/map.store';
import { useUnits } from '../../../store/settings.store';
import { Button } from '../../Common/Button';
import { PlaceBadge } from '../../Common/PlaceBadge';
import { useToast } from '../../Common/Toast';
import { ClusterDetails } from './ClusterDetails';
import { describeSpot, type DistanceOrigin } from './describeSpot';
import { HikeDetails } from './HikeDetails';
import { SheetHeader } from './MapSheet';
import type { Selection } from './selection';

const BADGE_SIZE = 48;

interface SelectionDetailsProps {
    selection: Selection;
    origin: DistanceOrigin;
    onSelect: (selection: Selection) => void;
    onClose: () => void;
}

function SaveSpotButton({ spot }: { spot: Spot }): ReactElement {
    const [saveSpot, { isLoading }] = useSaveSpotMutation();
    const toast = useToast();

    async function handlePress(): Promise<void> {
        toast.showResult(await saveSpot(spot), 'Saved to your places');
    }

    return (
        <Button
            icon="bookmark-plus-outline"
            label="Save as place"
            isLoading={isLoading}
            onPress={handlePress}
        />
    );
}

/** The content of the Map tab's sheet. */
export function SelectionDetails({
    selection,
    origin,
    onSelect,
    onClose,
}: SelectionDetailsProps): ReactElement {
    const navigation = useNavigation();
    const units = useUnits();

    switch (selection.type) {
        case 'hike':
            return <HikeDetails route={selection.route} onClose={onClose} />;
        case 'cluster':
            return (
                <ClusterDetails
                    cluster={selection.cluster}
                    origin={origin}
                    onSelect={onSelect}
                    onClose={onClose}
                />
            );
        case 'pin': {
            const { coordinate } = selection;
            const openEditor = (): void => {
                onClose();
                navigation.navigate('PlaceEditor', { coordinate });
            };
            return (
                <>
                    <SheetHeader
                        leading={<PlaceBadge kind="other" size={BADGE_SIZE} />}
                        title="Marked point"
                        subtitle={formatCoordinate(coordinate)}
                        onClose={onClose}
                    />
                    <Button
                        icon="map-marker-plus-outline"
                        label="Add place here"
                        onPress={openEditor}
                    />
                </>
            );
        }
        default: {
            const spot = selection.type === 'place' ? selection.place : selection.spot;
            return (
                <>
                    <SheetHeader
                        leading={<PlaceBadge kind={spot.kind} size={BADGE_SIZE} />}
                        title={spot.name}
                        subtitle={describeSpot(spot, origin, units)}
                        onClose={onClose}
                    />
                    {selection.type === 'place' ? (
                        <Button
                            variant="tonal"
                            icon="bookmark-check"
                            label="Open place"
                            onPress={() =>
                                navigation.navigate('PlaceDetail', { placeId: selection.place.id })
                            }
                        />
                    ) : (
                        <SaveSpotButton spot={spot} />
                    )}
                </>
            );
        }
    }
}
