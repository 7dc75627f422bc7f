paths:
  /me/password:
    post:
      operationId: changePassword
      summary: Change the password and revoke the other sessions
      description: |
        Errors: 400 `invalid_password`, `password_too_short`, `password_too_long`, `password_too_common` or
        `password_unchanged`, 429 `rate_limited`.
      security: [session: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204':
          description: The password is changed.
        default: { $ref: '#/components/responses/Failure' }
  /me/password/verify:
    post:
      operationId: verifyPassword
      summary: Check the password, to unlock the app
      description: |
        Errors: 400 `invalid_password`, 429 `rate_limited`.
      security: [session: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordProof' }
      responses:
        '204':
          description: The password is correct.
        default: { $ref: '#/components/responses/Failure' }
  /me/two-factor:
    get:
      operationId: getTwoFactorStatus
      summary: Get the state of two-factor sign-in
      security: [session: []]
      responses:
        '200':
          description: The state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TwoFactorStatus' }
        default: { $ref: '#/components/responses/Failure' }
  /me/two-factor/enroll:
    post:
      operationId: startTwoFactorEnrollment
      summary: Create a TOTP secret that this session can confirm within 30 minutes
      description: |
        Errors: 400 `invalid_password`, 409 `two_factor_enabled`, 429 `rate_limited`.
      security: [session: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordProof' }
      responses:
        '200':
          description: The secret.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TwoFactorEnrollment' }
        default: { $ref: '#/components/responses/Failure' }
  /me/two-factor/enable:
    post:
      operationId: enableTwoFactor
      summary: Confirm the new secret with a code and turn two-factor sign-in on
      description: |
        Errors: 400 `invalid_code`, 409 `enrollment_expired` or `two_factor_enabled`.
      security: [session: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnrollmentConfirmation' }
      responses:
        '200':
          description: The recovery codes, which are returned only once.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecoveryCodes' }
        default: { $ref: '#/components/responses/Failure' }
  /me/two-factor/recovery-codes:
    post:
      operationId: regenerateRecoveryCodes
      summary: Replace the recovery codes
      description: |
        Errors: 400 `invalid_password`, 409 `two_factor_disabled`, 429 `rate_limited`, and the code errors of
        `POST /auth/mfa`, whose lockout this operation shares.
      security: [session: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TwoFactorProof' }
      responses:
        '200':
          description: The recovery codes, which are returned only once.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecoveryCodes' }
        default: { $ref: '#/components/responses/Failure' }
  /me/two-factor/disable:
    post:
      operationId: disableTwoFactor
      summary: Turn two-factor sign-in off
      description: |
        Errors: 400 `invalid_password`, 409 `two_factor_disabled`, 429 `rate_limited`, and the code errors of
        `POST /auth/mfa`, whose lockout this operation shares.
      security: [session: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TwoFactorProof' }
      responses:
        '204':
          description: Two-factor sign-in is off.
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 1024 }
        newPassword:
          type: string
          maxLength: 1024
          description: At least 8 characters, at most 72 UTF-8 bytes, and not a common password.
    PasswordProof:
      type: object
      required: [password]
      properties:
        password: { type: string, maxLength: 1024 }
    TwoFactorProof:
      type: object
      required: [password, code]
      properties:
        password: { type: string, maxLength: 1024 }
        code: { $ref: '#/components/schemas/SecondFactorCode' }
    TwoFactorStatus:
      type: object
      required: [isEnabled, recoveryCodeCount]
      properties:
        isEnabled: { type: boolean }
        recoveryCodeCount: { type: integer, description: The number of unused recovery codes. }
    TwoFactorEnrollment:
      type: object
      required: [secret, otpauthUrl]
      properties:
        secret: { type: string, description: Base32. }
        otpauthUrl: { type: string }
    EnrollmentConfirmation:
      type: object
      required: [code]
      properties:
        code: { type: string, maxLength: 100 }
    RecoveryCodes:
      type: object
      required: [recoveryCodes]
      properties:
        recoveryCodes: { type: array, items: { type: string } }
