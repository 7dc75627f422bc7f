paths:
  /chats:
    get:
      operationId: listChats
      summary: List the agent's active chats and the queue
      responses:
        '200':
          description: The agent's active chats and up to 100 queued ones, with the agent's availability.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: startChat
      summary: Start a proactive chat
      description: If the visitor is already queued, this accepts their chat. A 409 has the code `capacity_reached`, `chat_taken` or `visitor_left`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatStart' }
      responses:
        '201':
          description: The visitor's chat, assigned to the agent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: '#/components/responses/Failure' }
  /chats/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getChat
      summary: Get a chat
      responses:
        '200':
          description: The chat.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: '#/components/responses/Failure' }
  /chats/{id}/messages:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: listChatMessages
      summary: List a chat's messages
      responses:
        '200':
          description: Every message, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMessageList' }
        default: { $ref: '#/components/responses/Failure' }
  /chats/{id}/read:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: markChatRead
      summary: Record that the assigned agent has opened a chat
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatReadReceipt' }
      responses:
        '200':
          description: The chat. It is unchanged for any other agent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: '#/components/responses/Failure' }
  /chats/{id}/end:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: endChat
      summary: End a chat
      description: Only an admin may end another agent's active chat.
      responses:
        '200':
          description: The ended chat.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: '#/components/responses/Failure' }
  /chats/{id}/convert:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: convertChat
      summary: End a chat and copy it to a ticket
      description: A repeated request returns the same ticket. Only an admin may convert another agent's active chat.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatConversion' }
      responses:
        '200':
          description: The ended chat with its `ticketId`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: '#/components/responses/Failure' }
  /visitors:
    get:
      operationId: listVisitors
      summary: List the visitors who are on the site now
      parameters: [$ref: '#/components/parameters/Cursor']
      responses:
        '200':
          description: 50 visitors, earliest arrival first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorList' }
        default: { $ref: '#/components/responses/Failure' }
  /me/availability:
    patch:
      operationId: updateAvailability
      summary: Go online or away
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvailabilityChange' }
      responses:
        '200':
          description: The new availability.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Availability' }
        default: { $ref: '#/components/responses/Failure' }
  /chat-routing:
    get:
      operationId: getChatRouting
      summary: Get working hours and capacity caps
      x-required-role: admin
      responses:
        '200':
          description: The routing settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatRouting' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateChatRouting
      summary: Change working hours and capacity caps
      x-required-role: admin
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatRoutingChanges' }
      responses:
        '200':
          description: The saved settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatRouting' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Visitor:
      type: object
      required: [id, workspaceId, pageUrl, country, arrivedAt, name, email, isPresent]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        pageUrl: { type: string, description: Without query string or fragment. }
        country: { type: string, description: An ISO 3166-1 alpha-2 code. Empty if unknown. }
        arrivedAt: { type: string, format: date-time }
        name: { type: string, description: Unverified. Empty for an anonymous visitor. }
        email: { type: string, description: Unverified. Empty for an anonymous visitor. }
        isPresent: { type: boolean }
        customerId:
          { type: string, format: uuid, description: Set once a chat has become a ticket. }
        chatId: { type: string, format: uuid, description: The open chat. In visitor lists only. }
        chatAgentId: { type: string, format: uuid, description: The agent of `chatId`. }
    VisitorList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Visitor' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ChatStatus:
      type: string
      enum: [queued, active, ended]
    ChatSender:
      type: string
      enum: [agent, visitor]
    Chat:
      type: object
      description: Also the payload of `chat:new` and `chat:updated`.
      required:
        [id, workspaceId, visitorId, visitor, status, startedAt, proactive, unreadCount, version]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        visitorId: { type: string, format: uuid }
        visitor: { $ref: '#/components/schemas/Visitor' }
        agentId: { type: string, format: uuid }
        agentName: { type: string }
        status: { $ref: '#/components/schemas/ChatStatus' }
        startedAt: { type: string, format: date-time }
        proactive: { type: boolean }
        unreadCount:
          { type: integer, description: The visitor's messages that the agent has not read. }
        lastMessage: { $ref: '#/components/schemas/ChatMessagePreview' }
        ticketId: { type: string, format: uuid }
        version:
          {
            type: integer,
            description: An event with a lower version than the client holds is stale.,
          }
    ChatMessagePreview:
      type: object
      required: [sender, excerpt, createdAt]
      properties:
        sender: { $ref: '#/components/schemas/ChatSender' }
        excerpt: { type: string }
        createdAt: { type: string, format: date-time }
    ChatList:
      type: object
      required: [items, nextCursor, availability, visitorCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Chat' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        availability: { $ref: '#/components/schemas/Availability' }
        visitorCount: { type: integer }
        closure: { $ref: '#/components/schemas/WorkspaceClosure' }
    WorkspaceClosure:
      type: object
      description: Present outside working hours.
      properties:
        opensAt: { type: string, format: date-time, description: Absent if every day is closed. }
    ChatMessage:
      type: object
      description: Also the payload of `chat:message`, and the acknowledgement of `chat:send`.
      required: [id, chatId, sequence, sender, authorName, body, idempotencyKey, createdAt]
      properties:
        id: { type: string, format: uuid }
        chatId: { type: string, format: uuid }
        sequence: { type: integer, description: Counts from 1 in each chat. }
        sender: { $ref: '#/components/schemas/ChatSender' }
        authorId:
          type: string
          format: uuid
          description: The agent's user id. Absent from a visitor's message, and never sent to a visitor.
        authorName: { type: string, description: The agent's name. Empty for the visitor. }
        body: { type: string }
        idempotencyKey: { type: string }
        createdAt: { type: string, format: date-time }
    ChatMessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ChatStart:
      type: object
      required: [visitorId]
      properties:
        visitorId: { type: string, format: uuid }
    ChatReadReceipt:
      type: object
      required: [sequence]
      properties:
        sequence:
          { type: integer, minimum: 0, maximum: 1000, description: Of the last message on screen. }
    ChatConversion:
      type: object
      description: The requester. Each field defaults to what the visitor gave; an anonymous visitor needs both.
      properties:
        name: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
        email: { type: string, maxLength: 320, x-go-type-skip-optional-pointer: true }
    Availability:
      type: object
      description: Also the payload of `availability:updated`.
      required: [online, capacityCap]
      properties:
        online: { type: boolean }
        capacityCap: { type: integer }
    AvailabilityChange:
      type: object
      required: [online]
      properties:
        online: { type: boolean }
    ChatRouting:
      type: object
      required: [timezone, workingHours, agents]
      properties:
        timezone: { type: string }
        workingHours: { $ref: '#/components/schemas/WorkingHours' }
        agents: { type: array, items: { $ref: '#/components/schemas/AgentLoad' } }
    AgentLoad:
      type: object
      required: [userId, displayName, online, capacityCap, activeChatCount]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        online: { type: boolean }
        capacityCap: { type: integer }
        activeChatCount: { type: integer }
    ChatRoutingChanges:
      type: object
      properties:
        timezone: { type: string, maxLength: 64, example: Europe/Berlin }
        workingHours: { $ref: '#/components/schemas/WorkingHours' }
        agents:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/CapacityChange' }
          x-go-type-skip-optional-pointer: true
    CapacityChange:
      type: object
      required: [userId, capacityCap]
      properties:
        userId: { type: string, format: uuid }
        capacityCap: { type: integer, minimum: 1, maximum: 20 }
