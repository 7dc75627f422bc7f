paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with an email address and password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInInput' }
      responses:
        '200':
          description: A session token, or a challenge for the second factor.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user
      security: [session: []]
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCurrentUser
      summary: Change the signed-in user's language or timezone
      security: [session: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserChanges' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    SignInInput:
      type: object
      required: [email, password, deviceName, platform]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string, maxLength: 1024 }
        deviceName: { type: string, maxLength: 200 }
        platform: { type: string, maxLength: 30, example: ios }
    SignInResult:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [authenticated, mfa_required] }
        token: { type: string, x-go-type-skip-optional-pointer: true }
        challengeToken: { type: string, x-go-type-skip-optional-pointer: true }
    User:
      type: object
      required: [id, email, displayName, locale, timezone, mfaEnabled]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        timezone: { type: string }
        mfaEnabled: { type: boolean }
    UserChanges:
      type: object
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
        timezone: { type: string, maxLength: 64 }
    SessionEnd:
      type: object
      description: Payload of the `session:ended` socket event, sent before the server closes the socket.
      required: [code]
      properties:
        code: { type: string, example: session_revoked }
