/** A browser has no share sheet, so the file is downloaded. */
export const browserFileSharing = {
  async shareCsv({ fileName, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
