import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Coordinate } from '../../domain/geo';
import type { PlaceLink } from '../../domain/hike';
import { formatKindAndAltitude } from '../../domain/placeGroups';
import { useListPlacesQuery } from '../../store/place.store';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { RowGroup } from '../Common/Card';
import { Field } from '../Common/Field';
import { ListRow } from '../Common/ListRow';
import { PlaceBadge } from '../Common/PlaceBadge';
import { Switch } from '../Common/Switch';
import { PlacePickerModal } from './PlacePickerModal';
import { useStyles } from './style';

interface PlaceLinksFieldProps {
    routeStart?: Coordinate;
    links: PlaceLink[];
    onChange: (links: PlaceLink[]) => void;
    isInitiallyPicking: boolean;
    onPickerClose: () => void;
}

export function PlaceLinksField({
    routeStart,
    links,
    onChange,
    isInitiallyPicking,
    onPickerClose,
}: PlaceLinksFieldProps): ReactElement {
    const styles = useStyles();
    const units = useUnits();
    const { data: places = [] } = useListPlacesQuery();
    const [isPicking, setIsPicking] = useState(isInitiallyPicking);
    const linkedPlaces = links.flatMap((link) => {
        const place = places.find(({ id }) => id === link.placeId);
        return place ? [{ ...place, reached: link.reached }] : [];
    });

    function toggleLink(placeId: string): void {
        const otherLinks = links.filter((link) => link.placeId !== placeId);
        onChange(
            otherLinks.length < links.length ? otherLinks : [...links, { placeId, reached: true }],
        );
    }

    function setReached(placeId: string, reached: boolean): void {
        onChange(links.map((link) => (link.placeId === placeId ? { placeId, reached } : link)));
    }

    return (
        <Field label="Places">
            <RowGroup>
                {linkedPlaces.map((place) => (
                    <ListRow
                        key={place.id}
                        leading={<PlaceBadge kind={place.kind} />}
                        title={place.name}
                        subtitle={formatKindAndAltitude(place, units)}
                        trailing={
                            <View style={styles.reachedSwitch}>
                                <Switch
                                    accessibilityLabel={`Reached ${place.name}`}
                                    isOn={place.reached}
                                    onChange={(reached) => setReached(place.id, reached)}
                                />
                                <AppText
                                    aria-hidden
                                    variant="caption"
                                    color="textSecondary"
                                    maxFontSizeMultiplier={1.3}
                                >
                                    Reached
                                </AppText>
                            </View>
                        }
                    />
                ))}
                <ListRow
                    icon="map-marker-plus-outline"
                    title={links.length > 0 ? 'Add or remove places' : 'Link places'}
                    onPress={() => setIsPicking(true)}
                />
            </RowGroup>
            {isPicking && (
                <PlacePickerModal
                    routeStart={routeStart}
                    selectedIds={links.map((link) => link.placeId)}
                    onToggle={toggleLink}
                    onClose={() => {
                        setIsPicking(false);
                        onPickerClose();
                    }}
                />
            )}
        </Field>
    );
}
