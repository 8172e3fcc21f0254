/** Stands in for the share sheet: saves `blob` as a browser download. */
export function downloadBlob(blob, fileName) {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click();
}
