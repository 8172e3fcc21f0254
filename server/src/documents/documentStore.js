import { createHash, randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Returns the content-addressed file name of `bytes`: the SHA-256 digest and `extension`, such as `pdf`. */
export function getDocumentName(bytes, extension) {
  return `${createHash('sha256').update(bytes).digest('hex')}.${extension}`;
}

/** Stores `bytes` under its content-addressed name, which it returns. Readers never see a partial file. */
export async function storeDocument({ documentDirectory }, bytes, extension) {
  const documentName = getDocumentName(bytes, extension);
  const temporaryPath = path.join(documentDirectory, `.${randomUUID()}`);
  await mkdir(documentDirectory, { recursive: true });
  await writeFile(temporaryPath, bytes, { flush: true });
  await rename(temporaryPath, path.join(documentDirectory, documentName));
  return documentName;
}

export function getDocumentUrl({ publicUrl }, documentName) {
  return `${publicUrl}/documents/${documentName}`;
}
