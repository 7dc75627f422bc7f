paths:
  /tickets:
    get:
      operationId: listTickets
      summary: List or search the inbox
      parameters:
        - name: filter
          in: query
          schema: { $ref: '#/components/schemas/TicketFilter' }
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: |
            25 tickets, unresolved first and then by latest update. `q` matches the subject, the requester's
            name and the number.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createTicket
      summary: Create a ticket whose first message is the agent's
      description: 409 `idempotency_key_reused` if the key created a ticket with other content.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketInput' }
      responses:
        '201':
          description: The ticket, also for a repeated request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/{id}:
    get:
      operationId: getTicket
      summary: Get a ticket
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateTicket
      summary: Change a ticket's properties
      description: |
        403 `reassign_forbidden` if an agent changes the assignee or group of another agent's ticket.
        409 `ticket_closed` for a closed ticket.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketChanges' }
      responses:
        '200':
          description: The updated ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/{id}/read:
    post:
      operationId: markTicketRead
      summary: Mark a ticket as read by the signed-in user
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The ticket is read. }
        default: { $ref: '#/components/responses/Failure' }
  /tags:
    get:
      operationId: listTags
      summary: Suggest tags
      responses:
        '200':
          description: The 50 most frequent tags of the first 1,000 tickets in the inbox.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TagList' }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    SearchQuery:
      name: q
      in: query
      description: Words in any order. Letter case and accents are ignored.
      allowEmptyValue: true
      x-go-type-skip-optional-pointer: true
      schema: { type: string, maxLength: 200 }
  schemas:
    TicketFilter:
      type: string
      description: The default is `all`. `unassigned` holds unresolved tickets only.
      enum: [mine, unassigned, all]
    TicketStatus:
      type: string
      enum: [new, open, pending, solved, closed]
      example: open
    TicketPriority:
      type: string
      enum: [low, normal, high, urgent]
    TicketChannel:
      type: string
      enum: [email, chat, web, phone]
    Ticket:
      type: object
      description: |
        Also the payload of the `ticket:updated` socket event, which the workspace receives when a ticket is
        created, its properties change or it gets a message.
      required:
        - id
        - workspaceId
        - number
        - subject
        - status
        - priority
        - channel
        - groupId
        - groupName
        - assigneeId
        - assigneeName
        - requesterId
        - requester
        - tags
        - slaDueAt
        - isUnread
        - readerIds
        - version
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        number: { type: integer }
        subject: { type: string }
        status: { $ref: '#/components/schemas/TicketStatus' }
        priority: { $ref: '#/components/schemas/TicketPriority' }
        channel: { $ref: '#/components/schemas/TicketChannel' }
        groupId: { type: string, format: uuid, nullable: true }
        groupName: { type: string, nullable: true }
        assigneeId: { type: string, format: uuid, nullable: true }
        assigneeName: { type: string, nullable: true }
        requesterId: { type: string, format: uuid }
        requester: { $ref: '#/components/schemas/Requester' }
        tags: { type: array, items: { type: string } }
        slaDueAt: { type: string, format: date-time, nullable: true }
        followUpOf: { $ref: '#/components/schemas/TicketReference' }
        isUnread:
          type: boolean
          description: In a socket event, the value for every user who is not in `readerIds`.
        readerIds:
          type: array
          description: The users who have seen the latest message.
          items: { type: string, format: uuid }
        version:
          type: integer
          description: Increases with each change, so that a client can drop an event that arrives late.
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    Requester:
      type: object
      required: [id, name, email, organization]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        organization: { type: string, nullable: true }
    TicketReference:
      type: object
      description: The closed ticket that a follow-up continues.
      required: [id, number]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
    TicketList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Ticket' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        counts: { $ref: '#/components/schemas/TicketCounts' }
    TicketCounts:
      type: object
      description: Unresolved tickets per filter, whatever the search. Only the first inbox page has them.
      required: [mine, unassigned, all]
      properties:
        mine: { type: integer }
        unassigned: { type: integer }
        all: { type: integer }
    WorkspaceTicketCounts:
      type: object
      description: Payload of the `ticket:counts` socket event, sent when a count of unresolved tickets changes.
      required: [byAssignee, unassigned, all]
      properties:
        byAssignee:
          type: object
          description: Keyed by user id. A missing user has none.
          additionalProperties: { type: integer }
        unassigned: { type: integer }
        all: { type: integer }
    TicketRead:
      type: object
      description: Payload of the `ticket:read` socket event, sent to the reader's own devices.
      required: [ticketId]
      properties:
        ticketId: { type: string, format: uuid }
    TicketInput:
      type: object
      required: [requesterId, subject, body, idempotencyKey]
      properties:
        requesterId: { type: string, format: uuid }
        subject: { type: string, minLength: 1, maxLength: 200 }
        body:
          { type: string, maxLength: 20000, example: The customer asked for a copy of the invoice. }
        isInternal:
          type: boolean
          description: |
            True unless given, so that nothing is emailed by accident. A note starts a new `phone` ticket, and
            a public message an open `email` ticket.
        attachmentIds:
          type: array
          maxItems: 10
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        priority: { $ref: '#/components/schemas/TicketPriority' }
        assigneeId: { type: string, format: uuid, nullable: true }
        groupId: { type: string, format: uuid, nullable: true }
        tags:
          type: array
          maxItems: 20
          items: { type: string, maxLength: 40 }
        followUpOfTicketId: { type: string, format: uuid, description: A closed ticket. }
        idempotencyKey: { type: string, minLength: 1, maxLength: 100 }
    TicketChanges:
      type: object
      description: |
        An absent field is unchanged. The status can be set to open, pending or solved.
        A ticket has at most 20 tags, which are stored in lower case.
      properties:
        status: { $ref: '#/components/schemas/TicketStatus' }
        priority: { $ref: '#/components/schemas/TicketPriority' }
        assigneeId: { type: string, format: uuid, nullable: true }
        groupId: { type: string, format: uuid, nullable: true }
        tags:
          type: array
          description: Replaces the ticket's tags.
          maxItems: 20
          items: { type: string, maxLength: 40 }
        addedTags:
          type: array
          description: Added to the ticket's tags.
          maxItems: 20
          items: { type: string, maxLength: 40 }
    TagList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { type: string } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
