paths:
  /health:
    get:
      summary: Checks that the API can query PostgreSQL
      responses:
        '200':
          description: The API is ready
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/responses/Error' }
    head:
      summary: As GET, for monitors that send HEAD
      responses:
        default: { description: The status of GET }

responses:
  Error:
    description: A refusal or failure
    content:
      application/json:
        schema:
          type: object
          required: [code, reason]
          properties:
            code: { type: string, example: seminarFull }
            reason: { type: string, description: Text for the user in the Accept-Language }
            details:
              description: The request fields that failed validation
              type: array
              items:
                type: object
                properties:
                  path: { type: string }
                  message: { type: string }

schemas:
  Identifier: { type: string, minLength: 1, maxLength: 64 }
  Language: { type: string, enum: [en, zh-Hant] }
  Date: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$' }
  NullableDate: { type: string, nullable: true, pattern: '^\d{4}-\d{2}-\d{2}$' }
  Amount: { type: string, pattern: '^-?\d+\.\d{2}$', description: Hong Kong dollars }
  Percent: { type: string, pattern: '^-?\d+\.\d{2}$' }
  NullablePercent: { type: string, nullable: true, pattern: '^-?\d+\.\d{2}$' }
  Units: { type: string, pattern: '^-?\d+\.\d{4}$' }
  Price: { type: string, pattern: '^\d+\.\d{4}$', description: Hong Kong dollars per unit }
