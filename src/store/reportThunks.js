import { getExportUrl } from '../api/reports';
import { getUserDirectory } from '../domain/filePaths';
import { createExportFileName } from '../domain/reports';
import { selectUser } from './sessionSlice';

/** Saves the CSV export of `params` in place of the previous export, and returns its path. */
export const downloadExport =
  (params, subjectName) =>
  async (_dispatch, getState, { services: { files }, getApiClient }) => {
    const client = getApiClient();
    const directory = `${getUserDirectory(selectUser(getState()).id)}/exports`;
    const path = `${directory}/${createExportFileName(params, subjectName)}`;
    await files.remove(directory);
    await files.download(getExportUrl(client, params), path, {
      headers: client.headers,
    });
    return path;
  };
