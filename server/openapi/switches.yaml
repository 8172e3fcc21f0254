schemas:
  SwitchStatus: { type: string, enum: [Submitted, Processing, Completed, Rejected, Cancelled] }
  SwitchInstruction:
    type: object
    required: [accountNo, type, targets]
    properties:
      accountNo: { $ref: './common.yaml#/schemas/Identifier' }
      type: { type: string, enum: [rebalance, direction, both] }
      targets:
        description: Distinct funds of the account's scheme, with percentages that sum to 100. An omitted fund is 0.
        type: array
        maxItems: 200
        items:
          type: object
          required: [fundId, percent]
          properties:
            fundId: { $ref: './common.yaml#/schemas/Identifier' }
            percent: { type: number, description: A whole number from 0 to 100 }
  Reauthentication:
    oneOf:
      - type: object
        required: [method, otpCode]
        properties:
          method: { type: string, enum: [otp] }
          otpCode: { $ref: './auth.yaml#/schemas/OtpCode' }
      - type: object
        required: [method, credential]
        properties:
          method: { type: string, enum: [biometric] }
          credential: { $ref: './auth.yaml#/schemas/Token' }
  Switch:
    allOf:
      - $ref: '#/schemas/SwitchInstruction'
      - type: object
        required: [ref, accountType, status, submittedAt, dealingDate, reason]
        properties:
          ref: { $ref: './common.yaml#/schemas/Identifier' }
          accountType: { type: string, enum: [contribution, personal, tvc] }
          status: { $ref: '#/schemas/SwitchStatus' }
          submittedAt: { type: string, format: date-time }
          dealingDate: { $ref: './common.yaml#/schemas/Date' }
          reason:
            description: Why the switch was rejected, in the Accept-Language where the back office gave it
            type: string
            nullable: true
            maxLength: 500

parameters:
  SwitchRef: { name: ref, in: path, required: true, schema: { $ref: './common.yaml#/schemas/Identifier' } }

paths:
  /switches:
    get:
      summary: Lists the member's switches, newest first
      security: [{ accessToken: [] }]
      parameters:
        - name: pendingOnly
          in: query
          description: Lists only those that are Submitted or Processing
          schema: { type: boolean, default: false }
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page
          schema: { type: string, pattern: '^\d+$', maxLength: 18 }
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, maxItems: 50, items: { $ref: '#/schemas/Switch' } }
                  nextCursor: { type: string, nullable: true, maxLength: 18 }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      summary: Submits a switch
      description: >-
        Refuses what `POST /switches/preview` refuses, without consuming the one-time code. A failed
        re-authentication is a 403.
      security: [{ accessToken: [] }]
      parameters:
        - name: Idempotency-Key
          in: header
          required: true
          description: >-
            Scoped to the member and checked before re-authentication. A repeat returns the switch that the
            first request created, or 409 `idempotencyKeyReused` if the instruction differs.
          schema: { type: string, minLength: 1, maxLength: 255 }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/schemas/SwitchInstruction'
                - type: object
                  required: [reauthentication]
                  properties:
                    reauthentication: { $ref: '#/schemas/Reauthentication' }
      responses:
        '201':
          description: The switch is stored
          content:
            application/json:
              schema:
                type: object
                required: [ref, status, dealingDate]
                properties:
                  ref: { $ref: './common.yaml#/schemas/Identifier' }
                  status: { $ref: '#/schemas/SwitchStatus' }
                  dealingDate: { $ref: './common.yaml#/schemas/Date' }
        default: { $ref: './common.yaml#/responses/Error' }

  /switches/preview:
    post:
      summary: Checks an instruction and returns the dealing date that it would have now
      description: >-
        Invalid targets are 400 `switchPercentInvalid`, `switchFundRepeated`, `switchFundOutsideScheme` or
        `switchTotalInvalid`. A conflict with the account is 409 `switchPending`, `switchAccountClosed`,
        `switchNothingToRebalance` or `switchUnchanged`.
      security: [{ accessToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/SwitchInstruction' }
      responses:
        '200':
          description: The instruction is valid
          content:
            application/json:
              schema:
                type: object
                required: [dealingDate, cutoffTime]
                properties:
                  dealingDate: { $ref: './common.yaml#/schemas/Date' }
                  cutoffTime: { type: string, pattern: '^\d\d:\d\d$', description: Hong Kong time }
        default: { $ref: './common.yaml#/responses/Error' }

  /switches/{ref}:
    get:
      summary: Returns one of the member's switches
      security: [{ accessToken: [] }]
      parameters: [{ $ref: '#/parameters/SwitchRef' }]
      responses:
        '200':
          description: The switch
          content:
            application/json:
              schema: { $ref: '#/schemas/Switch' }
        default: { $ref: './common.yaml#/responses/Error' }

  /switches/{ref}/cancel:
    post:
      summary: Cancels a switch that is Submitted
      description: Idempotent. Any status but Submitted or Cancelled is 409 `switchNotCancellable`.
      security: [{ accessToken: [] }]
      parameters: [{ $ref: '#/parameters/SwitchRef' }]
      responses:
        '200':
          description: The cancelled switch
          content:
            application/json:
              schema: { $ref: '#/schemas/Switch' }
        default: { $ref: './common.yaml#/responses/Error' }
