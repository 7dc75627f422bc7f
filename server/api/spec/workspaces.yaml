paths:
  /me/memberships:
    get:
      operationId: listMemberships
      summary: List the signed-in user's workspaces
      security: [session: []]
      responses:
        '200':
          description: Every membership, by workspace name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MembershipList' }
        default: { $ref: '#/components/responses/Failure' }
  /members:
    get:
      operationId: listMembers
      summary: List the workspace's agents and admins
      responses:
        '200':
          description: Every member, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberList' }
        default: { $ref: '#/components/responses/Failure' }
  /groups:
    get:
      operationId: listGroups
      summary: List the workspace's groups
      responses:
        '200':
          description: Every group, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupList' }
        default: { $ref: '#/components/responses/Failure' }
  /macros:
    get:
      operationId: listMacros
      summary: List the workspace's macros
      responses:
        '200':
          description: Every macro, by shortcut.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MacroList' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Role:
      type: string
      enum: [agent, admin]
    Membership:
      type: object
      required: [workspaceId, workspaceName, workspaceTimezone, userId, role, capacityCap, online]
      properties:
        workspaceId: { type: string, format: uuid }
        workspaceName: { type: string }
        workspaceTimezone: { type: string }
        userId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        capacityCap: { type: integer }
        online: { type: boolean }
    MembershipList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Membership' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Member:
      type: object
      required: [userId, displayName, email, role, capacityCap, online]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        capacityCap: { type: integer }
        online: { type: boolean }
    MemberList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Group:
      type: object
      required: [id, workspaceId, name]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        name: { type: string }
    GroupList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Group' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Macro:
      type: object
      required: [id, workspaceId, shortcut, body, actions]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        shortcut: { type: string, pattern: '^[a-z0-9_-]{2,30}$' }
        body: { type: string, minLength: 1, maxLength: 10000 }
        actions: { $ref: '#/components/schemas/TicketChanges' }
    MacroList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Macro' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    WorkingHours:
      type: object
      description: |
        `[start, end]` in the workspace timezone for each open day, keyed `monday` to `sunday`. A missing day is closed.
        An end before the start is on the next day, and `["00:00", "24:00"]` is the whole day.
      maxProperties: 7
      additionalProperties:
        type: array
        minItems: 2
        maxItems: 2
        items: { type: string, maxLength: 5, example: '09:00' }
