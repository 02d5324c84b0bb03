import { z } from 'zod';
import {
  zFormResponsePage,
  zFormSummary,
  zPhotoPage,
  zProductSummaryPage,
  zReportForm,
  zShelfShareReport,
} from './generated/schemas';
import { defineReport, serverApi } from './serverApi';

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
