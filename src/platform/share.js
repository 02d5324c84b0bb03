import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { removeIfExists, toAbsolutePath, toFileUri } from './files';

// On Android, the library's FileProvider serves the cache directory but not the documents directory.
const SHARE_DIRECTORY = `${fs.CachesDirectoryPath}/share`;

async function shareFile(path, { type, title }) {
  const copyPath = `${SHARE_DIRECTORY}/${path.split('/').pop()}`;
  // The receiving app may read the copy after Share.open resolves, so the next call removes it.
  await removeIfExists(SHARE_DIRECTORY);
  await fs.mkdir(SHARE_DIRECTORY);
  await fs.copyFile(toAbsolutePath(path), copyPath);
  await Share.open({
    url: toFileUri(copyPath),
    type,
    title,
    failOnCancel: false,
  });
}

export const share = { shareFile };
