import { skipToken } from '@reduxjs/toolkit/query/react';
import { useGetVisitReportQuery } from '../../../api/reports';
import {
  Banner,
  PhotoGallery,
  SectionTitle,
  Skeleton,
} from '../../../components';
import { formatDate } from '../../../domain/formatting';
import { labelPhotos } from '../../../domain/photos';
import { radius } from '../../../theme';

const GALLERY_HEIGHT = 160;

/** The photos of the newest of `visits` that has any. */
export function RecentPhotos({ visits }) {
  const visit = visits.find(({ photoCount }) => photoCount > 0);
  const query = useGetVisitReportQuery(visit?.id ?? skipToken);
  if (!visit) {
    return null;
  }
  const title = `Photos from ${formatDate(visit.date)}`;
  if (query.currentData) {
    const { photos, document: visitDocument } = query.currentData;
    return (
      <PhotoGallery title={title} photos={labelPhotos(photos, visitDocument)} />
    );
  }
  return (
    <>
      <SectionTitle title={title} />
      {query.isError ? (
        <Banner
          tone="warning"
          title="The photos didn’t load"
          message={query.error.message}
          trailing="Retry"
          onPress={() => query.refetch()}
        />
      ) : (
        <Skeleton height={GALLERY_HEIGHT} borderRadius={radius.input} />
      )}
    </>
  );
}
