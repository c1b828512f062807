import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Coordinate } from '../../../domain/geo';
import { mergeSearchResults } from '../../../domain/map/spots';
import { getSpotKey, type Place } from '../../../domain/place';
import { useSearchSpotsQuery } from '../../../store/map.store';
import { AppText } from '../../Common/AppText';
import { Card } from '../../Common/Card';
import { Skeleton } from '../../Common/Skeleton';
import type { DistanceOrigin } from './describeSpot';
import { FailureNotice, SEARCH_FAILURE_TITLE } from './FailureNotice';
import type { Selection } from './selection';
import { SpotRow } from './SpotRow';
import { useStyles } from './style';

interface SearchResultsProps {
    text: string;
    center: Coordinate;
    origin: DistanceOrigin;
    places: Place[];
    onSelect: (selection: Selection) => void;
}

function ResultsHeading({ title }: { title: string }): ReactElement {
    return (
        <AppText
            role="heading"
            variant="labelBold"
            color="textSecondary"
            style={useStyles().resultsHeading}
        >
            {title}
        </AppText>
    );
}

export function SearchResults({
    text,
    center,
    origin,
    places,
    onSelect,
}: SearchResultsProps): ReactElement {
    const styles = useStyles();
    // The hook follows only the latest text, so an earlier search that answers late is ignored.
    const { data, error, isFetching, refetch } = useSearchSpotsQuery({ text, center });
    const results = useMemo(
        () => mergeSearchResults(text, center, places, error ? [] : (data ?? [])),
        [text, center, places, data, error],
    );
    const isEmpty = !error && results.places.length + results.spots.length === 0;

    return (
        <Card isFlush style={[styles.raised, styles.results]}>
            <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
                {error && (
                    <FailureNotice title={SEARCH_FAILURE_TITLE} error={error} onRetry={refetch} />
                )}
                {results.places.length > 0 && <ResultsHeading title="Your places" />}
                {results.places.map((place) => (
                    <SpotRow
                        key={place.id}
                        spot={place}
                        origin={origin}
                        onPress={() => onSelect({ type: 'place', place })}
                    />
                ))}
                {results.spots.length > 0 && <ResultsHeading title="Spots" />}
                {results.spots.map((spot) => (
                    <SpotRow
                        key={getSpotKey(spot)}
                        spot={spot}
                        origin={origin}
                        onPress={() => onSelect({ type: 'spot', spot })}
                    />
                ))}
                {isEmpty && (
                    <View style={styles.resultsMessage}>
                        {isFetching ? (
                            <Skeleton heights={[44]} />
                        ) : (
                            <AppText color="textSecondary">
                                Nothing found. Try another spelling, or press and hold the map to
                                add the place yourself.
                            </AppText>
                        )}
                    </View>
                )}
            </ScrollView>
        </Card>
    );
}
