/** `chooseFile` resolves to a File, or to null when the user cancels. */
export function createDocumentPicker(chooseFile) {
  return {
    async pickTableFile() {
      const file = await chooseFile();
      return file && { name: file.name, size: file.size, uploadPart: file };
    },
  };
}
