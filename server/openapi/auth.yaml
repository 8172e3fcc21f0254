paths:
  /auth/session:
    post:
      summary: Exchanges an authorization code, or this device's biometric credential, for an access token
      description: A refusal is 400 `invalidGrant` for a code and 403 `biometricRejected` for a credential.
      security: [{}, { deviceToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              oneOf:
                - type: object
                  required: [grantType, code, codeVerifier, redirectUri]
                  properties:
                    grantType: { type: string, enum: [authorizationCode] }
                    code: { $ref: '#/schemas/Token' }
                    codeVerifier: { type: string, pattern: '^[\w.~-]+$', minLength: 43, maxLength: 128 }
                    redirectUri: { type: string, maxLength: 2048 }
                - type: object
                  required: [grantType, credential]
                  properties:
                    grantType: { type: string, enum: [biometric] }
                    credential: { $ref: '#/schemas/Token' }
      responses:
        '200': { $ref: '#/responses/Session' }
        default: { $ref: './common.yaml#/responses/Error' }

  /auth/refresh:
    post:
      summary: Extends the same access token, up to 12 hours after sign-in
      security: [{ accessToken: [] }]
      responses:
        '200': { $ref: '#/responses/Session' }
        default: { $ref: './common.yaml#/responses/Error' }

  /auth/logout:
    post:
      summary: Ends the session and revokes the device's biometric credential, whichever the request identifies
      security: [{}, { accessToken: [] }, { deviceToken: [] }]
      responses:
        '204': { description: Signed out }
        default: { $ref: './common.yaml#/responses/Error' }

  /auth/otp:
    post:
      summary: Sends a one-time code by SMS, bound to this session and one purpose
      security: [{ accessToken: [] }]
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                purpose: { type: string, enum: [switch, biometricEnrolment], default: switch }
      responses:
        '200':
          description: The gateway accepted the message
          content:
            application/json:
              schema:
                type: object
                required: [maskedMobile, expiresAt]
                properties:
                  maskedMobile: { type: string, example: '•••• 4567' }
                  expiresAt: { type: string, format: date-time }
        default: { $ref: './common.yaml#/responses/Error' }

  /auth/biometric-credential:
    put:
      summary: Issues the device's biometric credential and replaces any earlier one
      description: >-
        Needs a code verified in this session in the last 2 minutes, or an `otpCode` sent for the purpose
        `biometricEnrolment`. Without either, the response is 403 `otpRequired`.
      security: [{ accessToken: [], deviceToken: [] }]
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                otpCode: { $ref: '#/schemas/OtpCode' }
      responses:
        '200':
          description: The credential, which the server cannot return again
          content:
            application/json:
              schema:
                type: object
                required: [credential]
                properties:
                  credential: { $ref: '#/schemas/Token' }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      summary: Revokes the device's biometric credential
      security: [{ deviceToken: [] }]
      responses:
        '204': { description: The device has no credential }
        default: { $ref: './common.yaml#/responses/Error' }

responses:
  Session:
    description: A live session
    content:
      application/json:
        schema:
          type: object
          required: [accessToken, expiresAt, memberId]
          properties:
            accessToken: { $ref: '#/schemas/Token' }
            expiresAt: { type: string, format: date-time }
            memberId: { $ref: './common.yaml#/schemas/Identifier' }

schemas:
  Token: { type: string, minLength: 1, maxLength: 128 }
  OtpCode:
    type: string
    maxLength: 32
    description: Six digits. Spaces, hyphens and full-width digits are accepted.
