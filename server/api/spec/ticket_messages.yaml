paths:
  /tickets/{id}/messages:
    get:
      operationId: listMessages
      summary: List a ticket's thread
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: 25 messages and property changes, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createMessage
      summary: Add a public reply or an internal note
      description: |
        The message and `ticketChanges` commit together, under the rules of `PATCH /tickets/{id}`.
        409 `unseen_messages` if someone else's message is newer than `lastSeenMessageId`.
        409 `idempotency_key_reused` if the key stored a message with other content.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '201':
          description: The message, also for a repeated request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Failure' }
  /messages/{id}/retry:
    post:
      operationId: retryMessageDelivery
      summary: Email a reply that was not delivered again, to the requester's current address
      description: A reply whose delivery has not failed is returned unchanged. 409 `ticket_closed` for a closed ticket.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    MessageKind:
      type: string
      description: A `change` entry has `changes` and an empty body.
      enum: [message, change]
    AuthorType:
      type: string
      description: '`system` is the author of automatic property changes.'
      enum: [agent, customer, system]
    DeliveryStatus:
      type: string
      description: Only an emailed reply has one.
      enum: [sending, sent, failed]
    Message:
      type: object
      description: |
        Also the payload of the `ticket:message` socket event, which the workspace receives when an entry is added
        to a thread or its delivery status changes.
      required:
        [
          id,
          ticketId,
          kind,
          authorType,
          authorId,
          authorName,
          body,
          isInternal,
          attachments,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        ticketId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MessageKind' }
        authorType: { $ref: '#/components/schemas/AuthorType' }
        authorId: { type: string, format: uuid, nullable: true }
        authorName: { type: string, description: Empty for the system. }
        body: { type: string }
        isInternal: { type: boolean }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        deliveryStatus: { $ref: '#/components/schemas/DeliveryStatus' }
        mentions:
          type: array
          items: { $ref: '#/components/schemas/Mention' }
          x-go-type-skip-optional-pointer: true
        changes:
          type: array
          items: { $ref: '#/components/schemas/PropertyChange' }
          x-go-type-skip-optional-pointer: true
        quotedText:
          type: string
          description: The quoted history of an email, which is not part of `body`.
          x-go-type-skip-optional-pointer: true
        refusedFiles:
          type: array
          items: { $ref: '#/components/schemas/RefusedFile' }
          x-go-type-skip-optional-pointer: true
        isAutomatic:
          type: boolean
          description: An automatic email, such as an out-of-office reply.
          x-go-type-skip-optional-pointer: true
        isUnverified:
          type: boolean
          description: The sender only typed the email address, on the contact page or in a chat.
          x-go-type-skip-optional-pointer: true
        idempotencyKey:
          type: string
          description: Lets the author's app recognize a message whose response was lost.
          x-go-type-skip-optional-pointer: true
        createdAt: { type: string, format: date-time }
    RefusedFile:
      type: object
      description: A file of an email that broke the attachment rules.
      required: [name, code]
      properties:
        name: { type: string }
        code: { type: string, example: attachment_too_large }
    Mention:
      type: object
      description: The range [start, end) of `body`, in UTF-16 code units, including the @.
      required: [userId, start, end]
      properties:
        userId: { type: string, format: uuid }
        start: { type: integer }
        end: { type: integer }
    PropertyChange:
      type: object
      required: [field]
      properties:
        field: { type: string, enum: [status, priority, assignee, group, tags] }
        value:
          type: string
          description: The new status, priority, assignee name or group name. Absent if it was removed.
          x-go-type-skip-optional-pointer: true
        assigneeId: { type: string, format: uuid }
        addedTags: { type: array, items: { type: string }, x-go-type-skip-optional-pointer: true }
        removedTags: { type: array, items: { type: string }, x-go-type-skip-optional-pointer: true }
    MessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MessageInput:
      type: object
      required: [body, isInternal, idempotencyKey]
      properties:
        body:
          type: string
          description: May be empty if the message has a file.
          maxLength: 20000
          example: I have refunded the second charge.
        isInternal: { type: boolean }
        attachmentIds:
          type: array
          maxItems: 10
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        mentionedUserIds:
          type: array
          description: Teammates chosen in the picker. They decide an `@name` that fits several members.
          maxItems: 50
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        ticketChanges: { $ref: '#/components/schemas/TicketChanges' }
        lastSeenMessageId:
          type: string
          format: uuid
          description: The newest thread entry, of either kind, that the agent has seen.
        idempotencyKey: { type: string, minLength: 1, maxLength: 100 }
