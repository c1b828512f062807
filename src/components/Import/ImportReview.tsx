import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';

import type { GpxFileReview } from '../../domain/gpx/review';
import { Button } from '../Common/Button';
import { useLayoutStyles } from '../Common/layout.style';
import { ErrorNotice } from '../Common/MessageCard';
import { ProgressCard } from '../Common/ProgressCard';
import { Screen } from '../Common/Screen';
import type { ReviewItem } from './reviewItems';
import { ReviewRow } from './ReviewRow';
import { formatItemCounts, useGpxImport } from './useGpxImport';
import { useReviewForm } from './useReviewForm';

/** Room for the error messages, which render after the scroll target is computed. */
const ERROR_TEXT_CLEARANCE = 64;

interface ImportReviewProps {
    header: ReactElement;
    reviews: GpxFileReview[];
    onChooseFiles: () => void;
}

export function ImportReview({ header, reviews, onChooseFiles }: ImportReviewProps): ReactElement {
    const layoutStyles = useLayoutStyles();
    const listRef = useRef<FlashListRef<ReviewItem>>(null);
    const form = useReviewForm(reviews);
    const gpxImport = useGpxImport(form);
    const [showsErrors, setShowsErrors] = useState(false);
    const { items, selection, incompleteKeys } = form;
    const selectedCounts = formatItemCounts(
        selection.hikes.length + incompleteKeys.length,
        selection.waypoints.length,
    );

    function handleImport(): void {
        if (incompleteKeys.length === 0) {
            return void gpxImport.start();
        }
        setShowsErrors(true);
        const index = items.findIndex(({ key }) => key === incompleteKeys[0]);
        // The fields are at the bottom of the card, which large text makes taller than the screen.
        void listRef.current?.scrollToIndex({
            index,
            animated: true,
            viewPosition: 1,
            viewOffset: ERROR_TEXT_CLEARANCE,
        });
    }

    const footer = gpxImport.isRunning ? (
        <ProgressCard title="Importing" progress={gpxImport.progress} onCancel={gpxImport.cancel} />
    ) : (
        <>
            {gpxImport.errorMessage && <ErrorNotice message={gpxImport.errorMessage} />}
            {selectedCounts ? (
                <Button label={`Import ${selectedCounts}`} onPress={handleImport} />
            ) : (
                <Button label="Choose other files" variant="secondary" onPress={onChooseFiles} />
            )}
        </>
    );

    return (
        <Screen header={header} footer={footer}>
            <FlashList
                ref={listRef}
                data={items}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                contentContainerStyle={layoutStyles.listContent}
                renderItem={({ item, index }) => (
                    <ReviewRow
                        item={item}
                        index={index}
                        form={form}
                        gpxImport={gpxImport}
                        showsErrors={showsErrors}
                    />
                )}
            />
        </Screen>
    );
}
