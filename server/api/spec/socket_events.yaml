components:
  # The events that a client can send on each Socket.IO namespace, with the name of the payload's schema.
  x-socket-events:
    /:
      app:state: AppState
      chat:accept: ChatReference
      chat:send: AgentChatMessageInput
      chat:typing: ChatReference
      notification:read: NotificationFilter
      push:received: PushReceipt
    /visitor:
      chat:send: VisitorChatMessageInput
      chat:typing: EmptyPayload
      visitor:heartbeat: VisitorHeartbeat
      visitor:identify: VisitorContact
      visitor:sync: EmptyPayload
      widget:config: WidgetConfigRequest
