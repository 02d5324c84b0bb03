import { getUserDirectory } from '../domain/filePaths';
import { selectUser } from './sessionSlice';

/** Saves the server's file at `url` in place of the previous download, and returns its path. */
export const downloadFile =
  ({ url, params, fileName }) =>
  async (_dispatch, getState, { services: { files }, getApiClient }) => {
    const client = getApiClient();
    const directory = `${getUserDirectory(selectUser(getState()).id)}/exports`;
    const path = `${directory}/${fileName}`;
    await files.remove(directory);
    await files.download(client.getUrl(url, params), path, {
      headers: client.headers,
    });
    return path;
  };
