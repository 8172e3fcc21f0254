# HTML pages for the system browser. Their handlers validate the parameters, so that a refusal is a page too.
paths:
  /auth/authorize:
    get:
      summary: Shows the sign-in form, which starts the authorization-code flow with PKCE
      parameters: &AuthorizationQuery
        - { name: authorization, in: query, required: true, schema: { $ref: '#/schemas/Authorization' } }
        - $ref: '#/parameters/Locales'
      responses: &PageResponses
        '200': { $ref: '#/responses/Page' }
        default: { $ref: '#/responses/ErrorPage' }
    post:
      summary: Checks the password, sends a code by SMS and shows the code form
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              allOf: [{ $ref: '#/schemas/Authorization' }]
              required: [username, password]
              properties:
                username: { $ref: '#/schemas/Username' }
                password: { type: string, format: password }
                ui_locales: { $ref: '#/schemas/Locales' }
      responses: *PageResponses

  /auth/verify:
    get:
      summary: Shows the sign-in form to a browser that restores a discarded tab
      parameters: *AuthorizationQuery
      responses: *PageResponses
    post:
      summary: Checks the code and completes the sign-in, or sends a new code
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              allOf: [{ $ref: '#/schemas/Authorization' }]
              required: [attempt]
              properties:
                attempt: { $ref: './auth.yaml#/schemas/Token' }
                otpCode: { $ref: './auth.yaml#/schemas/OtpCode' }
                intent: { type: string, enum: [resend] }
                ui_locales: { $ref: '#/schemas/Locales' }
      responses:
        '200': { $ref: '#/responses/Page' }
        '303': { description: Redirects to redirect_uri with `code` and `state` }
        default: { $ref: '#/responses/ErrorPage' }

  /auth/reset:
    get:
      summary: Shows the form that starts activation or a password reset
      parameters: &ResetQuery
        - name: authorization
          in: query
          description: Adds a link back to sign-in
          schema: { $ref: '#/schemas/Authorization' }
        - $ref: '#/parameters/Locales'
      responses: *PageResponses
    post:
      summary: Emails a password link
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [username]
              properties:
                username: { $ref: '#/schemas/Username' }
                ui_locales: { $ref: '#/schemas/Locales' }
      responses:
        '303': { description: Redirects to /auth/link-sent whether or not the member exists }
        default: { $ref: '#/responses/ErrorPage' }

  /auth/link-sent:
    get:
      summary: Confirms the request for a password link
      parameters: *ResetQuery
      responses: *PageResponses

  /auth/password:
    get:
      summary: Opens an emailed password link, without sending a code
      parameters:
        - { name: token, in: query, required: true, schema: { $ref: './auth.yaml#/schemas/Token' } }
        - $ref: '#/parameters/Locales'
      responses: *PageResponses
    post:
      summary: Sends a code by SMS or, without `intent`, checks the code and sets the password
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [token]
              properties:
                token: { $ref: './auth.yaml#/schemas/Token' }
                intent: { type: string, enum: [send, resend] }
                otpCode: { $ref: './auth.yaml#/schemas/OtpCode' }
                newPassword: { type: string, format: password, minLength: 12, maxLength: 128 }
                confirmPassword: { type: string, format: password }
                ui_locales: { $ref: '#/schemas/Locales' }
      responses:
        '200': { $ref: '#/responses/Page' }
        '303': { description: Redirects to /auth/password-saved }
        default: { $ref: '#/responses/ErrorPage' }

  /auth/password-saved:
    get:
      summary: Confirms the new password
      parameters: [{ $ref: '#/parameters/Locales' }]
      responses: *PageResponses

parameters:
  Locales: { name: ui_locales, in: query, schema: { $ref: '#/schemas/Locales' } }

responses:
  Page:
    description: The next page, or the same form with the correction that it needs
    content: &HtmlContent
      text/html: { schema: { type: string } }
  ErrorPage:
    description: A page that explains the refusal or failure
    content: *HtmlContent

schemas:
  Locales: { type: string, example: zh-Hant, description: Overrides Accept-Language }
  Username: { type: string, description: A member ID or username in any letter case }
  Authorization:
    type: object
    required: [response_type, client_id, redirect_uri, state, code_challenge, code_challenge_method]
    properties:
      response_type: { type: string, enum: [code] }
      client_id: { type: string, enum: [banyan-mpf] }
      redirect_uri: { type: string, description: Exactly one of AUTH_REDIRECT_URIS }
      state: { type: string, pattern: '^[ -~]{1,512}$' }
      code_challenge: { type: string, pattern: '^[\w-]{43}$' }
      code_challenge_method: { type: string, enum: [S256] }
