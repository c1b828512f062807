import type { ReactElement } from 'react';

import { ErrorCard } from './MessageCard';
import { Skeleton } from './Skeleton';

interface QueryPlaceholderProps {
    query: { error?: { message?: string }; refetch: () => unknown };
    errorTitle: string;
    skeletonHeights: readonly number[];
}

/** Stands in for the content of a query that has no data: a skeleton, or the error with a retry. */
export function QueryPlaceholder({
    query,
    errorTitle,
    skeletonHeights,
}: QueryPlaceholderProps): ReactElement {
    return query.error ? (
        <ErrorCard title={errorTitle} error={query.error} onRetry={query.refetch} />
    ) : (
        <Skeleton heights={skeletonHeights} />
    );
}
