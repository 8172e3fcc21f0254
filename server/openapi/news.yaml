paths:
  /news:
    get:
      summary: Lists the published news, newest first, 10 items a page
      description: Each item is in the Accept-Language or, if it has no published version in it, in English.
      parameters:
        - { name: page, in: query, schema: { type: integer, minimum: 1, maximum: 10000, default: 1 } }
        - { name: category, in: query, schema: { $ref: '#/schemas/NewsCategory' } }
      responses:
        '200':
          description: One page. Items include their bodies, so a client can store them for offline reading.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextPage]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/NewsItem' } }
                  nextPage: { type: integer, nullable: true }
        '304': { $ref: './funds.yaml#/responses/NotModified' }
        default: { $ref: './common.yaml#/responses/Error' }

  /news/{id}:
    get:
      summary: Gets one published item, in the same language as the list
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: './common.yaml#/schemas/Identifier' } }
      responses:
        '200':
          description: The item
          content:
            application/json:
              schema: { $ref: '#/schemas/NewsItem' }
        '304': { $ref: './funds.yaml#/responses/NotModified' }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  NewsCategory: { type: string, enum: [market, provider] }
  NewsItem:
    type: object
    required: [id, lang, category, title, body, imageUrl, publishedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Identifier' }
      lang: { $ref: './common.yaml#/schemas/Language' }
      category: { $ref: '#/schemas/NewsCategory' }
      title: { type: string, description: Plain text }
      body: { type: string, description: Sanitised HTML whose images are all served by this API }
      imageUrl: { type: string, nullable: true, description: The first image of the body }
      publishedAt: { type: string, format: date-time }
