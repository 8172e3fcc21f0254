paths:
  /documents/{name}:
    parameters:
      - { name: name, in: path, required: true, schema: { type: string, maxLength: 255 } }
    get:
      summary: Returns a factsheet or a news image
      description: >-
        `name` is the SHA-256 digest of the content and a file extension, so the response is cached as immutable
        and has the digest as its ETag. Range and conditional requests are supported.
      responses:
        '200':
          description: The file
          content: &DocumentContent
            application/pdf: { schema: { type: string, format: binary } }
            image/*: { schema: { type: string, format: binary } }
        '206': { description: The requested range, content: *DocumentContent }
        '304': { description: The cached copy is current }
        '412': { description: A precondition failed }
        '416': { description: The range is outside the file }
        default: { $ref: './common.yaml#/responses/Error' }
    head:
      summary: As GET, without the file
      responses:
        default: { description: The status and headers of GET }
