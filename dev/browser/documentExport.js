import { downloadBlob } from './downloadBlob';

export const documentExport = {
  /** Opens the document with the browser's print dialog, which can save it as a PDF. */
  async sharePdf({ html }) {
    const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    printWindow.addEventListener('load', () => printWindow.print());
  },
  shareCsv: async ({ text, fileName }) => downloadBlob(new Blob([text], { type: 'text/csv' }), fileName),
  async deleteFiles() {},
};
