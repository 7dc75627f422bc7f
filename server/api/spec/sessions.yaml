paths:
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the calling session
      security: [session: []]
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Failure' }
  /sessions:
    get:
      operationId: listSessions
      summary: List the user's active sessions
      security: [session: []]
      responses:
        '200':
          description: Every session, by latest activity.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: revokeOtherSessions
      summary: Revoke every session except the calling one
      security: [session: []]
      responses:
        '204':
          description: The sessions are revoked.
        default: { $ref: '#/components/responses/Failure' }
  /sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Revoke one of the user's sessions
      security: [session: []]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Session:
      type: object
      required: [id, userId, deviceName, platform, lastSeenAt, isCurrent]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        deviceName: { type: string }
        platform: { type: string }
        lastSeenAt: { type: string, format: date-time, description: Updated at most once a minute. }
        isCurrent: { type: boolean }
    SessionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Session' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
