import { useState } from 'react';
import { useStore } from 'react-redux';
import { MAXIMUM_MARKER_COUNT } from '../../api/limits';
import { showToast, useConfirm } from '../../components';
import { useEditVisit, useVisitId } from '../../components/tasks';
import {
  addMarker,
  findNearestMarker,
  listDifferingCounts,
  listPhotoMarkers,
  removeMarker,
  restoreMarkers,
} from '../../domain/facingMarkers';
import { formatNumber } from '../../domain/formatting';
import { describeReplacement } from '../../domain/markerOverlay';
import { listMarkers } from '../../domain/visitDocument';
import { useServices } from '../../services/ServicesContext';
import { selectVisitDocument } from '../../store/visitSelectors';
import { sizes } from '../../theme';

const ERASE_DISTANCE = sizes.touchTarget / 2;

const isFraction = value => value >= 0 && value <= 1;

/**
 * Saves the edits of the markers on `photo`, and asks before one replaces counts entered by hand.
 * `undo` reverts this screen's edits, calling `onShowPhoto` with the id of the photo of each, and
 * then removes the earlier markers of `photo`, newest first.
 */
export function useMarkerEdits(photo, onShowPhoto) {
  const store = useStore();
  const visitId = useVisitId();
  const applyEdit = useEditVisit();
  const confirm = useConfirm();
  const { haptics } = useServices();
  const [history, setHistory] = useState([]);
  const getDocument = () => selectVisitDocument(store.getState(), visitId);

  // Without a question, `saveEdit` runs before the next tap can.
  async function protectCounts(saveEdit) {
    const counts = listDifferingCounts(getDocument(), photo.ownerKey);
    const isConfirmed =
      counts.length === 0 ||
      (await confirm({
        title: 'Replace your counts?',
        message: describeReplacement(counts),
        confirmLabel: 'Count from markers',
        cancelLabel: 'Keep my counts',
      }));
    if (isConfirmed) {
      saveEdit();
    }
  }

  const applyUndoableEdit = (edit, marker) =>
    protectCounts(() => {
      const step = { photoId: photo.id, earlierDocument: getDocument() };
      setHistory(steps => [...steps, step]);
      applyEdit(edit, marker);
    });

  function mark(productId, { x, y }) {
    if (!isFraction(x) || !isFraction(y)) {
      return;
    }
    if (listMarkers(getDocument()).length < MAXIMUM_MARKER_COUNT) {
      applyUndoableEdit(addMarker, { photoId: photo.id, productId, x, y });
    } else {
      haptics.triggerWarning();
      showToast({
        tone: 'warning',
        title: 'No more markers fit',
        message: `A visit holds ${formatNumber(MAXIMUM_MARKER_COUNT)}. Add the other facings by hand.`,
      });
    }
  }

  function erase(position, shownSize) {
    const markers = listPhotoMarkers(getDocument(), photo.id);
    const marker = findNearestMarker(
      markers,
      position,
      shownSize,
      ERASE_DISTANCE,
    );
    if (marker) {
      applyUndoableEdit(removeMarker, marker);
    }
  }

  function undo() {
    const step = history.at(-1);
    if (step) {
      setHistory(history.slice(0, -1));
      applyEdit(restoreMarkers, step.earlierDocument);
      onShowPhoto(step.photoId);
    } else {
      const marker = listPhotoMarkers(getDocument(), photo.id).at(-1);
      protectCounts(() => applyEdit(removeMarker, marker));
    }
  }

  return { mark, erase, undo, hasHistory: history.length > 0 };
}
