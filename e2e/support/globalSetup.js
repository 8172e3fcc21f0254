import { startPreviewServer } from './preview.js';
import { createSeedTemplate } from './seedTemplate.js';

export default async function setUpTestRun() {
  const preview = await startPreviewServer();
  const template = await createSeedTemplate();
  Object.assign(process.env, {
    PREVIEW_URL: preview.url,
    SEED_TEMPLATE_NAME: template.name,
    SEED_DOCUMENT_DIRECTORY: template.documentDirectory,
  });
  return async () => {
    preview.close();
    await template.remove();
  };
}
