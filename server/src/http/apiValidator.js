import path from 'node:path';

import OpenApiValidator from 'express-openapi-validator';

/** Returns middleware that enforces openapi.yaml. `options` are those of express-openapi-validator. */
export function createApiValidator(options) {
  return OpenApiValidator.middleware({
    apiSpec: path.join(import.meta.dirname, '../../openapi.yaml'),
    // Bundling would point shared schemas at paths with braces, which are not valid references.
    $refParser: { mode: 'dereference' },
    validateSecurity: false,
    fileUploader: false,
    ...options,
  });
}
