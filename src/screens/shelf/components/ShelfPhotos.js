import { SectionTitle, VisitPhotoStrip } from '../../../components';

export function ShelfPhotos({ visitId, category }) {
  return (
    <>
      <SectionTitle isInList title="Shelf photos" />
      <VisitPhotoStrip
        visitId={visitId}
        owner={{ ownerType: 'shelf', ownerKey: category }}
      />
    </>
  );
}
