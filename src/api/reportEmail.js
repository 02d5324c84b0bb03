import { zReportEmailSettings } from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

const REPORT_EMAIL_TAG = { type: LIVE_TAG, id: 'reportEmail' };
const REQUEST = { url: '/report-email', schema: zReportEmailSettings };

export const { useGetReportEmailQuery, useSaveReportEmailMutation } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      getReportEmail: build.query({
        query: () => REQUEST,
        providesTags: [REPORT_EMAIL_TAG],
      }),
      saveReportEmail: build.mutation({
        query: data => ({ ...REQUEST, method: 'put', data }),
        invalidatesTags: [REPORT_EMAIL_TAG],
      }),
    }),
  });
