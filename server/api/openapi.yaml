# Code generated from spec/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Covedesk API
  version: 1.0.0
  description: |
    The agent API of a Covedesk server.

    A request body is at most 1 MiB and a request may take 30 seconds, unless its operation states
    `x-max-body-bytes` or `x-timeout-seconds`.
    String lengths count Unicode code points, and no string may contain U+0000.
    An operation with `x-required-role: admin` answers 403 to an agent.
    An id from another workspace gives 404 in a path and a validation error in a body.
security:
  - session: []
    workspace: []
paths:
  /attachments:
    post:
      operationId: uploadAttachment
      summary: Upload a file for a message
      description: |
        Accepts images, PDF, Office documents and plain text of at most 20 MiB. The content decides the type.
        Refusals are `attachment_too_large`, `attachment_type_unsupported` and `attachment_empty`.
        An upload that no message uses within 7 days is deleted. Sending its id then fails with
        `attachment_unavailable`, whose `details.attachmentIds` lists the files to upload again.
      x-max-body-bytes: 22020096
      x-timeout-seconds: 600
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                name:
                  type: string
                  maxLength: 1000
                  description: Replaces the file name of the `file` part, which some clients percent-encode. Must precede it.
                file:
                  type: string
                  format: binary
                  maxLength: 20971520
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
        default:
          $ref: '#/components/responses/Failure'
  /attachments/{id}:
    get:
      operationId: getAttachment
      summary: Get an attachment with a new download URL
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The attachment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
        default:
          $ref: '#/components/responses/Failure'
  /attachments/{id}/content:
    get:
      operationId: downloadAttachment
      summary: Download a file through its signed URL
      security: []
      x-timeout-seconds: 600
      parameters:
        - $ref: '#/components/parameters/ID'
        - name: token
          in: query
          required: true
          schema: {type: string, maxLength: 1000, example: signed-token}
      responses:
        '200':
          description: The file, as a download.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
            Content-Security-Policy:
              required: true
              schema:
                type: string
          content:
            '*/*':
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with an email address and password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInInput'
      responses:
        '200':
          description: A session token, or a challenge for the second factor.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
        default:
          $ref: '#/components/responses/Failure'
  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user
      security: [{session: []}]
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateCurrentUser
      summary: Change the signed-in user's language or timezone
      security: [{session: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserChanges'
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
  /server-info:
    get:
      operationId: getServerInfo
      summary: Identify a Covedesk server
      security: []
      responses:
        '200':
          description: The product name and server version.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerInfo'
        default:
          $ref: '#/components/responses/Failure'
  /crash-reports:
    post:
      operationId: createCrashReport
      summary: Report an app crash anonymously
      description: At most 20 reports an hour from one address, and 1,000 an hour in all.
      security: []
      x-max-body-bytes: 32768
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CrashReport'
      responses:
        '204':
          description: The report is stored.
        default:
          $ref: '#/components/responses/Failure'
  /me/memberships:
    get:
      operationId: listMemberships
      summary: List the signed-in user's workspaces
      security: [{session: []}]
      responses:
        '200':
          description: Every membership, by workspace name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipList'
        default:
          $ref: '#/components/responses/Failure'
  /members:
    get:
      operationId: listMembers
      summary: List the workspace's agents and admins
      responses:
        '200':
          description: Every member, by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberList'
        default:
          $ref: '#/components/responses/Failure'
  /groups:
    get:
      operationId: listGroups
      summary: List the workspace's groups
      responses:
        '200':
          description: Every group, by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupList'
        default:
          $ref: '#/components/responses/Failure'
  /macros:
    get:
      operationId: listMacros
      summary: List the workspace's macros
      responses:
        '200':
          description: Every macro, by shortcut.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MacroList'
        default:
          $ref: '#/components/responses/Failure'
components:
  schemas:
    Attachment:
      type: object
      required: [id, url, mime, sizeBytes, name]
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          description: A signed download URL that is valid for one hour.
        mime:
          type: string
        sizeBytes:
          type: integer
          format: int64
        name:
          type: string
    SignInInput:
      type: object
      required: [email, password, deviceName, platform]
      properties:
        email:
          type: string
          maxLength: 320
        password:
          type: string
          maxLength: 1024
        deviceName:
          type: string
          maxLength: 200
        platform:
          type: string
          maxLength: 30
          example: ios
    SignInResult:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [authenticated, mfa_required]
        token:
          type: string
          x-go-type-skip-optional-pointer: true
        challengeToken:
          type: string
          x-go-type-skip-optional-pointer: true
    User:
      type: object
      required: [id, email, displayName, locale, timezone, mfaEnabled]
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        locale:
          $ref: '#/components/schemas/Locale'
        timezone:
          type: string
        mfaEnabled:
          type: boolean
    UserChanges:
      type: object
      properties:
        locale:
          $ref: '#/components/schemas/Locale'
        timezone:
          type: string
          maxLength: 64
    SessionEnd:
      type: object
      description: Payload of the `session:ended` socket event, sent before the server closes the socket.
      required: [code]
      properties:
        code:
          type: string
          example: session_revoked
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error:
          $ref: '#/components/schemas/ErrorBody'
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: A stable snake_case identifier that the app translates.
        message:
          type: string
          description: Technical English for developers.
        field:
          type: string
          description: The invalid body field or parameter.
          x-go-type-skip-optional-pointer: true
        details:
          type: object
          additionalProperties: true
          description: Values for the translated message.
          x-go-type-skip-optional-pointer: true
    Locale:
      type: string
      enum: [en, es, fr, pt, de, it, ja, ko, zh-Hans, zh-Hant, ar]
    ServerInfo:
      type: object
      required: [product, version]
      properties:
        product:
          type: string
          example: covedesk
        version:
          type: string
    NextCursor:
      type: string
      nullable: true
      description: The `cursor` of the next page, or null on the last page.
    CrashReport:
      type: object
      additionalProperties: false
      required: [errorType, stackFrames, appVersion, platform]
      properties:
        errorType:
          type: string
          maxLength: 100
          example: TypeError
        stackFrames:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 300
        appVersion:
          type: string
          maxLength: 30
          example: 1.0.0
        platform:
          type: string
          maxLength: 30
          example: ios
    TicketStatus:
      type: string
      enum: [new, open, pending, solved, closed]
    TicketPriority:
      type: string
      enum: [low, normal, high, urgent]
    TicketChanges:
      type: object
      description: An absent field is unchanged.
      properties:
        status:
          $ref: '#/components/schemas/TicketStatus'
        priority:
          $ref: '#/components/schemas/TicketPriority'
        assigneeId:
          type: string
          format: uuid
          nullable: true
        groupId:
          type: string
          format: uuid
          nullable: true
        tags:
          type: array
          description: Replaces the ticket's tags.
          maxItems: 20
          items:
            type: string
            maxLength: 40
        addedTags:
          type: array
          description: Added to the ticket's tags.
          maxItems: 20
          items:
            type: string
            maxLength: 40
    Role:
      type: string
      enum: [agent, admin]
    Membership:
      type: object
      required: [workspaceId, workspaceName, workspaceTimezone, userId, role, capacityCap, online]
      properties:
        workspaceId:
          type: string
          format: uuid
        workspaceName:
          type: string
        workspaceTimezone:
          type: string
        userId:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        capacityCap:
          type: integer
        online:
          type: boolean
    MembershipList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Member:
      type: object
      required: [userId, displayName, email, role, capacityCap, online]
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        capacityCap:
          type: integer
        online:
          type: boolean
    MemberList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Group:
      type: object
      required: [id, workspaceId, name]
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        name:
          type: string
    GroupList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Group'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Macro:
      type: object
      required: [id, workspaceId, shortcut, body, actions]
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        shortcut:
          type: string
          pattern: '^[a-z0-9_-]{2,30}$'
        body:
          type: string
          minLength: 1
          maxLength: 10000
        actions:
          $ref: '#/components/schemas/TicketChanges'
    MacroList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Macro'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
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
        items:
          type: string
          maxLength: 5
          example: '09:00'
  securitySchemes:
    session:
      type: http
      scheme: bearer
      bearerFormat: JWT
    workspace:
      type: apiKey
      in: header
      name: X-Workspace
      description: The id of a workspace that the user is a member of.
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      allowEmptyValue: true
      x-go-type-skip-optional-pointer: true
      schema:
        type: string
        maxLength: 2000
  responses:
    Failure:
      description: The request failed. A 429 carries `Retry-After` in seconds.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
