schemas:
  AlertId: &AlertId
    type: string
    pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    description: A UUID that the device generates
  FundId: &FundId { type: string, minLength: 1, maxLength: 64 }
  AlertCondition: &AlertCondition { type: string, enum: [gte, lte, pctMove] }
  Threshold: &Threshold
    type: string
    maxLength: 32
    description: >-
      Above zero, and inclusive. For gte and lte, a unit price up to 1,000,000 with at most 4 decimal places.
      For pctMove, the change from the previous price in either direction, up to 100 percent with at most 2.
  PriceAlert: &PriceAlert
    type: object
    required: [id, fundId, condition, threshold, active, lastTriggeredDate]
    properties:
      id: *AlertId
      fundId: *FundId
      condition: *AlertCondition
      threshold: *Threshold
      active: { type: boolean }
      lastTriggeredDate: { $ref: './common.yaml#/schemas/NullableDate' }

paths:
  /alerts:
    get:
      summary: Lists the device's price alerts, oldest first
      security: [{ deviceToken: [] }]
      responses:
        '200':
          description: The alerts
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, maxItems: 100, items: *PriceAlert }
        default: { $ref: './common.yaml#/responses/Error' }

  /alerts/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: *AlertId }
    put:
      summary: Creates, edits, pauses or resumes a price alert
      description: >-
        Idempotent. A device has at most 20 active alerts (409 `activeAlertLimitReached`) and 100 in total
        (409 `alertLimitReached`). An unknown fundId is a 404.
      security: [{ deviceToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [fundId, condition, threshold, active]
              properties:
                fundId: *FundId
                condition: *AlertCondition
                threshold: *Threshold
                active: { type: boolean }
      responses:
        '200':
          description: The stored alert
          content:
            application/json:
              schema: *PriceAlert
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      summary: Deletes a price alert
      security: [{ deviceToken: [] }]
      responses:
        '204': { description: The device has no alert with this ID }
        default: { $ref: './common.yaml#/responses/Error' }
