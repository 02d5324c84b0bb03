import { z } from 'zod';
import {
  zFormResponsePage,
  zFormSummary,
  zPhotoPage,
  zProductSummaryPage,
  zReportForm,
  zShelfShareReport,
} from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

function defineReport(build, name, schema) {
  return build.query({
    query: params => ({ url: `/reports/${name}`, params, schema }),
    providesTags: [LIVE_TAG],
  });
}

/** The reports on visits' answers. Each takes the report filter and its own parameters. */
export const {
  useGetFormSummaryQuery,
  useGetShelfShareQuery,
  useListFormResponsesQuery,
  useListReportFormsQuery,
  useListReportPhotosQuery,
  useListReportProductsQuery,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    getFormSummary: defineReport(build, 'form-summary', zFormSummary),
    getShelfShare: defineReport(build, 'shelf-share', zShelfShareReport),
    listFormResponses: defineReport(build, 'form-responses', zFormResponsePage),
    listReportForms: defineReport(build, 'forms', z.array(zReportForm)),
    listReportPhotos: defineReport(build, 'photos', zPhotoPage),
    listReportProducts: defineReport(build, 'products', zProductSummaryPage),
  }),
});
