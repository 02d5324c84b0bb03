import { createExportFileName } from '../domain/reports';
import { zPhantomStockPage } from './generated/schemas';
import { definePagedQuery, defineReport, serverApi } from './serverApi';

const FILE_TYPES = { csv: 'text/csv', html: 'text/html' };

export const { useGetPhantomStockPageQuery, useListPhantomStockInfiniteQuery } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      getPhantomStockPage: defineReport(
        build,
        'phantom-stock',
        zPhantomStockPage,
      ),
      listPhantomStock: definePagedQuery(
        build,
        '/reports/phantom-stock',
        zPhantomStockPage,
      ),
    }),
  });

/** Returns the download of the cases of `params`, narrowed to `group` if given. 'html' needs one. */
export function getPhantomStockDownload(params, extension, group) {
  const name = `phantom-stock ${group?.name ?? ''}`;
  return {
    url: `/reports/phantom-stock.${extension}`,
    params: group ? { ...params, groupId: group.id } : params,
    fileName: createExportFileName(params, name, extension),
    type: FILE_TYPES[extension],
  };
}
