schemas:
  Seminar:
    type: object
    description: A seminar as the signed-in member sees it
    required:
      [
        id,
        title,
        title_en,
        title_zh,
        venue,
        venue_en,
        venue_zh,
        online,
        spokenLanguage,
        status,
        startsAt,
        endsAt,
        previousStartsAt,
        registrationClosesAt,
        capacity,
        seatsLeft,
        registered,
        confirmationCode,
        waitlistPosition,
        joinUrl,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Identifier' }
      title: { type: string, maxLength: 200, description: In the Accept-Language }
      title_en: { type: string, maxLength: 200 }
      title_zh: &NullableText { type: string, nullable: true, maxLength: 200 }
      venue: { type: string, nullable: true, maxLength: 200, description: In the Accept-Language }
      venue_en: *NullableText
      venue_zh: *NullableText
      online: { type: boolean }
      spokenLanguage: { type: string, nullable: true, enum: [cantonese, english, putonghua, null] }
      status: { type: string, enum: [scheduled, cancelled] }
      startsAt: &Instant { type: string, format: date-time }
      endsAt: *Instant
      previousStartsAt:
        type: string
        format: date-time
        nullable: true
        description: The start before the latest rescheduling
      registrationClosesAt: *Instant
      capacity: { type: integer }
      seatsLeft: { type: integer, minimum: 0 }
      registered: { type: boolean, description: Stays true if the seminar is cancelled }
      confirmationCode: { type: string, nullable: true, maxLength: 16, example: S-6180-3399 }
      waitlistPosition: { type: integer, nullable: true, minimum: 1 }
      joinUrl: { type: string, nullable: true, maxLength: 2000, description: Null unless registered }
  SeminarDetail:
    allOf:
      - $ref: '#/schemas/Seminar'
      - type: object
        required: [description_en, description_zh, speaker]
        properties:
          description_en: &Description { type: string, nullable: true, maxLength: 4000 }
          description_zh: *Description
          speaker: *NullableText

paths:
  /seminars:
    get:
      summary: Lists the seminars whose end time has not passed, earliest first
      security: [{ accessToken: [] }]
      responses:
        '200':
          description: The seminars, cancelled ones included
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Seminar' } }
        default: { $ref: './common.yaml#/responses/Error' }

  /seminars/{id}:
    parameters: &SeminarParameters
      - { name: id, in: path, required: true, schema: { $ref: './common.yaml#/schemas/Identifier' } }
    get:
      summary: Returns one seminar, past or upcoming
      security: [{ accessToken: [] }]
      responses: &SeminarResponses
        '200':
          description: The seminar in its current state
          content:
            application/json:
              schema: { $ref: '#/schemas/SeminarDetail' }
        default: { $ref: './common.yaml#/responses/Error' }

  /seminars/{id}/registration:
    parameters: *SeminarParameters
    put:
      summary: Registers the member and emails a confirmation
      description: >-
        Idempotent: a registered member gets 200 even after the seminar fills or closes. Refusals are 409
        `seminarFull`, `registrationClosed`, `seminarStarted`, `seminarEnded` and `seminarCancelled`.
      security: [{ accessToken: [] }]
      responses: *SeminarResponses
    delete:
      summary: Cancels the member's registration
      description: >-
        Idempotent. Until registration closes, the seat goes to the first waiting member. Refusals are 409
        `seminarStarted` and `seminarEnded`, and 429 after 50 requests by a member in an hour.
      security: [{ accessToken: [] }]
      responses: *SeminarResponses

  /seminars/{id}/waitlist:
    parameters: *SeminarParameters
    put:
      summary: Joins the waiting list, or registers the member if a seat is free
      description: Idempotent. The refusals are those of registration, except `seminarFull`.
      security: [{ accessToken: [] }]
      responses: *SeminarResponses
    delete:
      summary: Leaves the waiting list
      description: Idempotent. A member who has just been given a seat keeps it.
      security: [{ accessToken: [] }]
      responses: *SeminarResponses

  /seminar-registrations:
    get:
      summary: Lists the seminars that the member is registered or waiting for, earliest first
      security: [{ accessToken: [] }]
      responses:
        '200':
          description: The seminars, past ones included
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/SeminarDetail' } }
        default: { $ref: './common.yaml#/responses/Error' }
