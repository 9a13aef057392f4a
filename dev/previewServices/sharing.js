/** A browser download replaces the share sheet. */
export function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export const sharing = {
  async shareTextFile({ fileName, mimeType, text }) {
    downloadBlob(new Blob([text], { type: mimeType }), fileName);
  },
};
