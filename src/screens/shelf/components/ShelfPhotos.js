import { SectionTitle } from '../../../components';

export function ShelfPhotos() {
  return <SectionTitle isInList title="Shelf photos" />;
}
