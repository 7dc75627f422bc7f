paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with an email address and password
      description: |
        Errors: 404 `account_not_found`, 401 `invalid_password` or `password_not_set`, 403 `mfa_blocked`,
        429 `rate_limited`.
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
  /auth/mfa:
    post:
      operationId: answerChallenge
      summary: Finish a sign-in with an authenticator code or a recovery code
      description: |
        Errors: 400 `invalid_code` or `code_already_used` with `details.remainingAttemptCount`,
        401 `challenge_expired`, 403 `mfa_blocked`, 429 `mfa_locked`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChallengeAnswer' }
      responses:
        '200':
          description: The token of the new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionToken' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Email a link that sets a new password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetInput' }
      responses:
        '204':
          description: The answer for every address, with or without an account.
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
        retryAfterSeconds:
          type: integer
          description: The remaining time of a lockout that earlier wrong codes caused.
          x-go-type-skip-optional-pointer: true
    SecondFactorCode:
      type: string
      description: Six ASCII, Arabic-Indic or full-width digits, or a recovery code. Case, spaces and hyphens are ignored.
      maxLength: 100
    ChallengeAnswer:
      type: object
      required: [challengeToken, code]
      properties:
        challengeToken: { type: string, maxLength: 1000 }
        code: { $ref: '#/components/schemas/SecondFactorCode' }
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    PasswordResetInput:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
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
