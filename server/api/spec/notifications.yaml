paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: List the user's notifications in the workspace
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 25 notifications, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the notifications of one ticket, one chat or the whole workspace as read
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationFilter' }
      responses:
        '200':
          description: The number that remain unread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadNotificationCount' }
        default: { $ref: '#/components/responses/Failure' }
  /me/notification-summary:
    get:
      operationId: getNotificationSummary
      summary: Get the unread count of each workspace, and this session's push registration
      security: [session: []]
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSummary' }
        default: { $ref: '#/components/responses/Failure' }
  /me/notification-prefs:
    get:
      operationId: getNotificationPrefs
      summary: Get the user's notification preferences and their current state
      security: [session: []]
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPrefs' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateNotificationPrefs
      summary: Change the user's notification preferences
      description: Fails with `equal_times`, `incomplete_window` or `invalid_timezone`.
      security: [session: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPrefsChanges' }
      responses:
        '200':
          description: The updated preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPrefs' }
        default: { $ref: '#/components/responses/Failure' }
  /push/tokens:
    post:
      operationId: registerPushToken
      summary: Register this session's device token under the workspace
      description: Replaces the session's previous registration, and any other session's registration of the same token.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenInput' }
      responses:
        '204':
          description: The token is registered.
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unregisterPushToken
      summary: Remove this session's device token
      security: [session: []]
      responses:
        '204':
          description: The session has no token.
        default: { $ref: '#/components/responses/Failure' }
  /push/test:
    post:
      operationId: sendTestPush
      summary: Send a test push to this session's device, under the rules of every push
      responses:
        '200':
          description: What happened to the push.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestPushResult' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    NotificationKind:
      type: string
      enum:
        [
          assigned,
          replied,
          mentioned,
          sla_risk,
          new_chat,
          reply_not_delivered,
          invitation_not_delivered,
          chat_requeued,
        ]
    QuietReason:
      type: string
      enum: [quiet_hours, paused]
      x-go-type-skip-optional-pointer: true
    Notification:
      type: object
      required: [id, workspaceId, kind, actorName, subject, excerpt, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        actorName:
          type: string
          description: The agent, customer or visitor who caused the event. Empty for a job or an anonymous visitor.
        ticketId: { type: string, format: uuid }
        ticketNumber: { type: integer, x-go-type-skip-optional-pointer: true }
        subject: { type: string }
        chatId: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
        excerpt: { type: string }
        quietReason: { $ref: '#/components/schemas/QuietReason' }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NotificationFilter:
      type: object
      description: An empty filter matches every notification. Also the payload of the `notification:read` socket event.
      additionalProperties: false
      properties:
        ticketId: { type: string, format: uuid }
        chatId: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
    UnreadNotificationCount:
      type: object
      description: Also the payload of the `notification:count` socket event, which every socket of the user receives.
      required: [workspaceId, unreadCount]
      properties:
        workspaceId: { type: string, format: uuid }
        unreadCount: { type: integer }
    PushRegistration:
      type: object
      required: [token, workspaceId]
      properties:
        token: { type: string }
        workspaceId: { type: string, format: uuid }
    NotificationSummary:
      type: object
      required: [unreadCounts]
      properties:
        unreadCounts:
          type: object
          description: Keyed by workspace id. A workspace with nothing unread is omitted.
          additionalProperties: { type: integer }
        pushRegistration: { $ref: '#/components/schemas/PushRegistration' }
    QuietWeekday:
      type: string
      enum: [monday, tuesday, wednesday, thursday, friday, saturday, sunday]
      x-go-type: string
    PauseLength:
      type: string
      description: '`until_morning` ends at 08:00 in `quietTz`. `none` resumes.'
      enum: [none, thirty_minutes, one_hour, two_hours, until_morning]
    NotificationPrefs:
      type: object
      description: Also the payload of the `notification:prefs` socket event, which every socket of the user receives.
      required:
        - userId
        - assigned
        - replied
        - mentioned
        - slaRisk
        - newChat
        - quietStart
        - quietEnd
        - lastQuietStart
        - lastQuietEnd
        - quietWeekdays
        - quietTz
        - isQuietTzPinned
        - isQuiet
        - isInQuietHours
        - hasPushGateway
      properties:
        userId: { type: string, format: uuid }
        assigned: { type: boolean }
        replied: { type: boolean }
        mentioned: { type: boolean }
        slaRisk: { type: boolean }
        newChat: { type: boolean }
        quietStart: { type: string, nullable: true, description: Null while quiet hours are off. }
        quietEnd: { type: string, nullable: true, description: Null while quiet hours are off. }
        lastQuietStart: { type: string, description: The last `quietStart` that was not null. }
        lastQuietEnd: { type: string, description: The last `quietEnd` that was not null. }
        quietWeekdays:
          type: array
          description: The days on which a window starts.
          items: { $ref: '#/components/schemas/QuietWeekday' }
        quietTz: { type: string, description: The pinned zone or else the user's `timezone`. }
        isQuietTzPinned: { type: boolean }
        isQuiet: { type: boolean, description: Whether quiet hours or a pause suppress pushes now. }
        quietUntil:
          type: string
          format: date-time
          description: When pushes resume, after both the pause and quiet hours. Present while `isQuiet`.
        isInQuietHours: { type: boolean }
        quietHoursChangeAt:
          type: string
          format: date-time
          description: When `isInQuietHours` next changes. Absent while quiet hours are off.
        pausedUntil: { type: string, format: date-time, description: Present during a pause. }
        hasPushGateway:
          { type: boolean, description: Whether the server can reach an app in the background. }
    NotificationPrefsChanges:
      type: object
      properties:
        assigned: { type: boolean }
        replied: { type: boolean }
        mentioned: { type: boolean }
        slaRisk: { type: boolean }
        newChat: { type: boolean }
        quietStart:
          type: string
          nullable: true
          maxLength: 5
          example: '22:00'
          description: HH:mm. Set both times to null to switch quiet hours off.
        quietEnd: { type: string, nullable: true, maxLength: 5, example: '07:00' }
        quietWeekdays:
          type: array
          minItems: 1
          maxItems: 7
          uniqueItems: true
          items: { $ref: '#/components/schemas/QuietWeekday' }
        quietTz:
          type: string
          nullable: true
          maxLength: 64
          example: Europe/Berlin
          description: An IANA zone to pin, or null to follow the user's `timezone`.
        pause: { $ref: '#/components/schemas/PauseLength' }
    PushTokenInput:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 512, example: 740f4707bebcf74f }
        appId:
          type: string
          maxLength: 155
          description: The bundle identifier, which APNs requires as the topic.
          x-go-type-skip-optional-pointer: true
    PushOutcome:
      type: string
      enum:
        [
          sent_over_socket,
          sent_to_gateway,
          quiet_hours,
          paused,
          no_gateway,
          no_token,
          token_rejected,
          gateway_failed,
        ]
    TestPushResult:
      type: object
      required: [outcome]
      properties:
        outcome: { $ref: '#/components/schemas/PushOutcome' }
        quietUntil: { type: string, format: date-time }
    PushTarget:
      type: object
      description: What a tap on the push opens.
      required: [workspaceId]
      properties:
        workspaceId: { type: string, format: uuid }
        ticketId: { type: string, format: uuid }
        chatId: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
    Push:
      type: object
      description: Payload of the `push:show` socket event. The app answers with `push:received`.
      required: [id, title, body, data]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        data: { $ref: '#/components/schemas/PushTarget' }
    PushReceipt:
      type: object
      description: Payload of the `push:received` socket event.
      required: [id]
      properties:
        id: { type: string, format: uuid }
    AppState:
      type: object
      description: Payload of the `app:state` socket event. The foreground state expires after 60 seconds unless it is sent again.
      required: [isForeground]
      properties:
        isForeground: { type: boolean }
