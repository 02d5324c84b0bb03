import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

async function pickDocument() {
  try {
    const [pickedFile] = await pick({
      type: [types.csv, types.plainText, types.xlsx].flat(),
    });
    return pickedFile;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function pickTableFile() {
  const pickedFile = await pickDocument();
  if (!pickedFile) {
    return null;
  }

  // A document provider may omit the name and the type.
  const name = pickedFile.name ?? 'import';
  const type = pickedFile.type ?? 'application/octet-stream';
  // Access to the picked URI is temporary, and an import uploads the file more than once.
  const [copy] = await keepLocalCopy({
    files: [{ uri: pickedFile.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Copying the file ${name} failed: ${copy.copyError}`);
  }
  return {
    name,
    size: pickedFile.size,
    uploadPart: { uri: copy.localUri, name, type },
  };
}

export const documentPicker = { pickTableFile };
