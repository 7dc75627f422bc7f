# Socket.IO payloads of live chat. docs/chat.md lists the events.
components:
  schemas:
    EmptyPayload:
      type: object
      description: The payload of an event that needs no data.
      additionalProperties: true
    ChatReference:
      type: object
      description: The payload of `chat:accept` and `chat:typing`.
      required: [chatId]
      properties:
        chatId: { type: string, format: uuid }
    AgentChatMessageInput:
      type: object
      description: The payload of an agent's `chat:send`.
      required: [chatId, body, idempotencyKey]
      properties:
        chatId: { type: string, format: uuid }
        body: { type: string, minLength: 1, maxLength: 10000 }
        idempotencyKey: { type: string, minLength: 1, maxLength: 100 }
    VisitorUpdate:
      type: object
      description: The payload of `visitor:update`, which holds one second of changes.
      required: [visitors, visitorCount, isTruncated]
      properties:
        visitors: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Visitor' } }
        visitorCount: { type: integer }
        isTruncated: { type: boolean, description: Too many visitors changed to list them. }
    VisitorHandshake:
      type: object
      description: The `auth` of a connection to the `/visitor` namespace.
      required: [workspaceId, pageUrl]
      properties:
        workspaceId: { type: string, format: uuid }
        pageUrl: { type: string, maxLength: 2000, example: 'https://shop.example/pricing' }
        token: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true }
        timezone: { type: string, maxLength: 64, x-go-type-skip-optional-pointer: true }
    VisitorHeartbeat:
      type: object
      description: The payload of `visitor:heartbeat`.
      required: [pageUrl]
      properties:
        pageUrl: { type: string, maxLength: 2000, example: 'https://shop.example/pricing' }
    VisitorContact:
      type: object
      description: The payload of `visitor:identify`.
      required: [email]
      properties:
        name: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
        email: { type: string, maxLength: 320, example: maya@brightline.example }
    VisitorChatMessageInput:
      type: object
      description: The payload of a visitor's `chat:send`.
      required: [body, idempotencyKey]
      properties:
        body: { type: string, minLength: 1, maxLength: 2000 }
        idempotencyKey: { type: string, minLength: 1, maxLength: 100 }
    VisitorSession:
      type: object
      description: The acknowledgement of `visitor:sync`.
      required: [token, state, messages]
      properties:
        token: { type: string, description: Resumes this visitor in a later handshake. }
        state: { $ref: '#/components/schemas/VisitorState' }
        messages: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
    VisitorState:
      type: object
      description: The payload of `visitor:state`.
      required: [hasEmail, hasOnlineAgent]
      properties:
        hasEmail: { type: boolean }
        hasOnlineAgent: { type: boolean }
        closure: { $ref: '#/components/schemas/WorkspaceClosure' }
        chat: { $ref: '#/components/schemas/VisitorChat' }
    VisitorChat:
      type: object
      description: What a visitor may know about their latest chat.
      required: [id, status, hasTicket, version]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ChatStatus' }
        agentName: { type: string }
        hasTicket: { type: boolean }
        version: { type: integer }
    WidgetConfigRequest:
      type: object
      description: The payload of `widget:config`.
      required: [languages]
      properties:
        languages:
          {
            type: string,
            maxLength: 500,
            example: 'de-CH,en',
            description: In Accept-Language form.,
          }
    WidgetConfig:
      type: object
      description: The acknowledgement of `widget:config`.
      required: [workspaceName, locale, direction, texts]
      properties:
        workspaceName: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        direction: { type: string, description: The HTML dir attribute. }
        texts: { type: object, additionalProperties: { type: string } }
