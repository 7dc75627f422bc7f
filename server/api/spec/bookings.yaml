paths:
  /bookings:
    get:
      operationId: listBookings
      summary: List the agent's own bookings that start in [from, to)
      parameters:
        - name: from
          in: query
          description: Defaults to the start of today in the user's timezone.
          schema: { type: string, format: date-time }
        - name: to
          in: query
          description: At most 62 days after `from`. Defaults to one day after `from`.
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: The bookings, cancelled ones included, by start time.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createBooking
      summary: Book a slot and email the customer an invitation
      description: |
        A slot that overlaps another booking gives 409 `slot_unavailable`.
        A time that is not a slot, or no longer one, gives 400 `slot_not_offered`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingInput' }
      responses:
        '201':
          description: The booking. A repeated request returns the same one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/upcoming:
    get:
      operationId: listUpcomingBookings
      summary: List the agent's own bookings with one customer that have not ended
      parameters:
        - name: customerId
          in: query
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The bookings, without cancelled ones, by start time.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingList' }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/slots:
    get:
      operationId: listSlots
      summary: List the agent's free 30-minute slots
      responses:
        '200':
          description: The future slots inside working hours, on 14 days of the workspace's timezone, starting today.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotList' }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/defaults:
    get:
      operationId: getBookingDefaults
      summary: Get the values that prefill the agent's next booking
      responses:
        '200':
          description: The defaults.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingDefaults' }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/reschedule:
    post:
      operationId: rescheduleBooking
      summary: Move one of the agent's own bookings and email the customer
      description: Fails like `POST /bookings`, or with 409 `booking_cancelled`.
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Slot' }
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      summary: Cancel one of the agent's own bookings and email the customer
      description: A booking that was cancelled for another reason gives 409 `booking_cancelled`.
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingCancellation' }
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    BookingStatus:
      type: string
      enum: [scheduled, rescheduled, cancelled]
    MeetingProvider:
      type: string
      description: Derived from the host of `meetingUrl`.
      enum: [zoom, meet, other]
    Booking:
      type: object
      description: Also the payload of the `booking:updated` socket event, which goes to the booking's agent.
      required:
        [
          id,
          workspaceId,
          agentId,
          customerId,
          customer,
          startsAt,
          endsAt,
          meetingUrl,
          provider,
          status,
          cancelReason,
        ]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        agentId: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
        customer: { $ref: '#/components/schemas/Requester' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        meetingUrl: { type: string }
        provider: { $ref: '#/components/schemas/MeetingProvider' }
        status: { $ref: '#/components/schemas/BookingStatus' }
        cancelReason: { type: string, nullable: true }
    BookingList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    BookingInput:
      type: object
      required: [customerId, startsAt, meetingUrl, idempotencyKey]
      properties:
        customerId: { type: string, format: uuid }
        startsAt: { type: string, format: date-time, example: '2027-01-13T09:00:00Z' }
        meetingUrl:
          type: string
          maxLength: 800
          description: An HTTPS URL. A URL without a scheme gets `https://`.
          example: https://meet.example/support
        idempotencyKey: { type: string, minLength: 1, maxLength: 100 }
    BookingCancellation:
      type: object
      required: [reason]
      properties:
        reason:
          type: string
          maxLength: 2000
          description: 3 to 500 characters after trimming. The customer does not see it.
          example: Customer asked
    BookingDefaults:
      type: object
      required: [meetingUrl]
      properties:
        meetingUrl:
          type: string
          description: The link of the agent's latest booking in the workspace, or an empty string.
    Slot:
      type: object
      required: [startsAt]
      properties:
        startsAt: { type: string, format: date-time, example: '2027-01-13T10:00:00Z' }
    SlotList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
