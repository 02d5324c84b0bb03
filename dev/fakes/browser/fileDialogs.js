const TABLE_FILE_EXTENSIONS = '.csv,.tsv,.txt,.xlsx';

/** Opens the browser's file chooser. Resolves to the File, or to null on cancel. */
export function chooseTableFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = TABLE_FILE_EXTENSIONS;
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Shares a file by downloading it. */
export function createDownloadShare(files) {
  return {
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(files.readBlob(path));
      link.download = path.split('/').at(-1);
      link.click();
    },
  };
}
