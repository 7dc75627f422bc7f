components:
  schemas:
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
