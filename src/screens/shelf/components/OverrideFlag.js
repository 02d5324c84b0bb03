import { Chip, ChipRow } from '../../../components';
import { useDocumentSelector } from '../../../components/tasks';
import { findOverriddenCount } from '../../../domain/facingMarkers';
import { createOverrideChip } from '../../../domain/markerOverlay';

/** Says that a product's facings, or without `productId` the total, differ from the markers. */
export function OverrideFlag({ category, productId, style }) {
  const markedCount = useDocumentSelector(visitDocument =>
    findOverriddenCount(visitDocument, category, productId),
  );
  return (
    markedCount !== null && (
      <ChipRow style={style}>
        <Chip {...createOverrideChip(markedCount)} />
      </ChipRow>
    )
  );
}
