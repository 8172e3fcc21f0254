import { downloadBlob } from './downloadBlob';
import { linking } from './linking';

const openCache = () => caches.open('savedFiles');
const getKey = (id) => `/saved-files/${id}`;
const findResponse = async ({ id }) => (await openCache()).match(getKey(id));
const readBlob = async (copy) => (await findResponse(copy)).blob();

function createProgressStream(onProgress) {
  let byteCount = 0;
  return new TransformStream({
    transform(chunk, controller) {
      byteCount += chunk.length;
      onProgress(byteCount);
      controller.enqueue(chunk);
    },
  });
}

/** Keeps the files in the browser's Cache Storage. */
export const savedFiles = {
  async download({ id, documentUrl }, { signal, onProgress }) {
    const { ok, status, body, headers } = await fetch(documentUrl, { signal, cache: 'no-store' });
    if (!ok) throw new Error(`GET ${documentUrl} returned status ${status}`);
    const blob = await new Response(body.pipeThrough(createProgressStream(onProgress)), { headers }).blob();
    await (await openCache()).put(getKey(id), new Response(blob));
    return blob.size;
  },
  checkExists: async (copy) => Boolean(await findResponse(copy)),
  open: async (copy) => linking.openUrl(URL.createObjectURL(await readBlob(copy))),
  share: async (copy) => downloadBlob(await readBlob(copy), copy.fileName),
  remove: async (id) => (await openCache()).delete(getKey(id)),
  async removeAllExcept(ids) {
    const cache = await openCache();
    for (const { url } of await cache.keys())
      if (!ids.includes(url.split('/').pop())) await cache.delete(url);
  },
};
