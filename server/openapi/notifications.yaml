paths:
  /devices:
    put:
      summary: Registers the device, or updates its settings
      description: >-
        X-Device-Token is 32 to 128 random base64url characters that the device generates. With an access token
        the device is also linked to that member and stops receiving the previous member's messages; without one
        the link is unchanged. One IP address can register 1,000 new devices an hour. Until it is registered, a
        device's requests for messages and alerts are refused with 403 `deviceNotRegistered`.
      security: [{ deviceToken: [] }, { deviceToken: [], accessToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [language, enabledKinds]
              properties:
                language: { $ref: './common.yaml#/schemas/Language' }
                enabledKinds:
                  type: array
                  maxItems: 3
                  uniqueItems: true
                  items: { $ref: '#/schemas/MessageKind' }
      responses:
        '204': { description: The device is registered }
        default: { $ref: './common.yaml#/responses/Error' }

  /devices/member:
    delete:
      summary: Unlinks the device from its member
      security: [{ deviceToken: [] }]
      responses:
        '204': { description: The device has no member }
        default: { $ref: './common.yaml#/responses/Error' }

  /devices/messages:
    get:
      summary: Lists the device's oldest unacknowledged messages in its language
      description: >-
        The WebSocket at /devices/signals tells a device when to call this. The client sends one frame,
        `{"deviceToken": "..."}`, of at most 256 bytes within 10 seconds. The server sends `{"type": "messages"}`
        once on accepting it, then whenever the device has new messages, and pings every 30 seconds. Close code
        4403 means that the device is not registered. An API instance accepts 20,000 connections (then 503),
        2,000 per IP address (then 429), and 4 per device (then it closes the oldest).
      security: [{ deviceToken: [] }]
      responses:
        '200':
          description: The messages, oldest first
          content:
            application/json:
              schema:
                type: object
                required: [items, hasMore]
                properties:
                  items: { type: array, maxItems: 100, items: { $ref: '#/schemas/Message' } }
                  hasMore: { type: boolean, description: More messages follow once these are acknowledged }
        default: { $ref: './common.yaml#/responses/Error' }

  /devices/messages/acknowledgements:
    post:
      summary: Marks messages as delivered to the device
      description: Idempotent. IDs that are not among the device's undelivered messages are ignored.
      security: [{ deviceToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [messageIds]
              properties:
                messageIds: { type: array, maxItems: 100, items: { $ref: '#/schemas/MessageId' } }
      responses:
        '204': { description: The messages are acknowledged }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  MessageId: { type: string, pattern: '^\d{1,18}$' }
  MessageKind: { type: string, enum: [seminar, switch, priceAlert] }
  Message:
    type: object
    required: [id, kind, title, body, payload, silent, createdAt]
    properties:
      id: { $ref: '#/schemas/MessageId' }
      kind: { $ref: '#/schemas/MessageKind' }
      title: { type: string }
      body: { type: string }
      payload:
        type: object
        description: Identifies what the message concerns. A price alert's includes alertId and fundId.
      silent:
        type: boolean
        description: >-
          The app processes the message and does not present it, because the user switched this kind off or the
          message reports the member's own action.
      createdAt: { type: string, format: date-time }
