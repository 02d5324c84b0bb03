import { lruMemoize } from '@reduxjs/toolkit';
import { createContext, useContext, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectVisitDocument } from '../../store/visitSelectors';

/** `{ visitId, previousDocument }`. It does not change with an answer. */
export const VisitContext = createContext(null);

export function useVisitId() {
  return useContext(VisitContext).visitId;
}

/**
 * Returns `select(visitDocument)` for the open visit, and renders again only when that changes.
 * A stable `select` runs once per edit of the document.
 */
export function useDocumentSelector(select, isEqual) {
  const visitId = useVisitId();
  const selectOnce = useMemo(() => lruMemoize(select), [select]);
  return useSelector(
    state => selectOnce(selectVisitDocument(state, visitId)),
    isEqual,
  );
}

/** Returns the document of the rep's last visit to this store, or null. */
export function usePreviousDocument() {
  return useContext(VisitContext).previousDocument;
}
