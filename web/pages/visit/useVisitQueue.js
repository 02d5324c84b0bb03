import { useState } from 'react';
import { useGetVisitQueueQuery } from '../../../src/api/review';

/**
 * Returns the neighbors of `visitId` in the list `selection`, as it was when the review began, so
 * that a visit that leaves the list shifts no other. `position` is null outside the list.
 */
export function useVisitQueue(visitId, selection) {
  const [anchorId, setAnchorId] = useState(visitId);
  const {
    currentData: queue,
    error,
    refetch,
  } = useGetVisitQueueQuery({ ...selection, visitId: anchorId });
  const index = queue?.visitIds.indexOf(visitId) ?? -1;
  const previousId = queue?.visitIds[index - 1];
  const nextId = queue?.visitIds[index + 1];
  const position = index < 0 ? null : queue.offset + index + 1;

  // The server sends only the part of a long list that surrounds the anchor.
  const lacksNeighbor =
    position === null ||
    (!previousId && position > 1) ||
    (!nextId && position < queue.totalCount);
  if (queue && lacksNeighbor && anchorId !== visitId) {
    setAnchorId(visitId);
  }
  return {
    isLoading: !queue && !error,
    error,
    refetch,
    position,
    ...(position && { previousId, nextId, totalCount: queue.totalCount }),
  };
}
