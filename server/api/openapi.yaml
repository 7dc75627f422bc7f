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
        - $ref: '#/components/parameters/DownloadToken'
      responses:
        '200':
          $ref: '#/components/responses/Download'
        default:
          $ref: '#/components/responses/Failure'
  /attachments/{id}/thumbnail:
    get:
      operationId: downloadThumbnail
      summary: Download an image's thumbnail through its signed URL
      description: |
        An upright JPEG or PNG of at most 480 pixels on its short side and 1,280 on its long side.
        An image that cannot be scaled, or whose thumbnail would be no smaller, is served as it is.
      security: []
      x-timeout-seconds: 600
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/DownloadToken'
      responses:
        '200':
          $ref: '#/components/responses/Download'
        default:
          $ref: '#/components/responses/Failure'
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with an email address and password
      description: |
        Errors: 404 `account_not_found`, 401 `invalid_password` or `password_not_set`, 403 `mfa_blocked`,
        429 `rate_limited`.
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
  /auth/mfa:
    post:
      operationId: answerChallenge
      summary: Finish a sign-in with an authenticator code or a recovery code
      description: |
        Errors: 400 `invalid_code` or `code_already_used` with `details.remainingAttemptCount`,
        401 `challenge_expired`, 403 `mfa_blocked`, 429 `mfa_locked`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChallengeAnswer'
      responses:
        '200':
          description: The token of the new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionToken'
        default:
          $ref: '#/components/responses/Failure'
  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Email a link that sets a new password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetInput'
      responses:
        '204':
          description: The answer for every address, with or without an account.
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
  /bookings:
    get:
      operationId: listBookings
      summary: List the agent's own bookings that start in [from, to)
      parameters:
        - name: from
          in: query
          description: Defaults to the start of today in the user's timezone.
          schema: {type: string, format: date-time}
        - name: to
          in: query
          description: At most 62 days after `from`. Defaults to one day after `from`.
          schema: {type: string, format: date-time}
      responses:
        '200':
          description: The bookings, cancelled ones included, by start time.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingList'
        default:
          $ref: '#/components/responses/Failure'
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
            schema:
              $ref: '#/components/schemas/BookingInput'
      responses:
        '201':
          description: The booking. A repeated request returns the same one.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        default:
          $ref: '#/components/responses/Failure'
  /bookings/upcoming:
    get:
      operationId: listUpcomingBookings
      summary: List the agent's own bookings with one customer that have not ended
      parameters:
        - name: customerId
          in: query
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: The bookings, without cancelled ones, by start time.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingList'
        default:
          $ref: '#/components/responses/Failure'
  /bookings/slots:
    get:
      operationId: listSlots
      summary: List the agent's free 30-minute slots
      responses:
        '200':
          description: The future slots inside working hours, on 14 days of the workspace's timezone, starting today.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotList'
        default:
          $ref: '#/components/responses/Failure'
  /bookings/defaults:
    get:
      operationId: getBookingDefaults
      summary: Get the values that prefill the agent's next booking
      responses:
        '200':
          description: The defaults.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingDefaults'
        default:
          $ref: '#/components/responses/Failure'
  /bookings/{id}/reschedule:
    post:
      operationId: rescheduleBooking
      summary: Move one of the agent's own bookings and email the customer
      description: Fails like `POST /bookings`, or with 409 `booking_cancelled`.
      parameters: [{$ref: '#/components/parameters/ID'}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Slot'
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        default:
          $ref: '#/components/responses/Failure'
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      summary: Cancel one of the agent's own bookings and email the customer
      description: A booking that was cancelled for another reason gives 409 `booking_cancelled`.
      parameters: [{$ref: '#/components/parameters/ID'}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingCancellation'
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        default:
          $ref: '#/components/responses/Failure'
  /chats:
    get:
      operationId: listChats
      summary: List the agent's active chats and the queue
      responses:
        '200':
          description: The agent's active chats and up to 100 queued ones, with the agent's availability.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatList'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: startChat
      summary: Start a proactive chat
      description: If the visitor is already queued, this accepts their chat. A 409 has the code `capacity_reached`, `chat_taken` or `visitor_left`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChatStart'
      responses:
        '201':
          description: The visitor's chat, assigned to the agent.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
        default:
          $ref: '#/components/responses/Failure'
  /chats/{id}:
    parameters: [{$ref: '#/components/parameters/ID'}]
    get:
      operationId: getChat
      summary: Get a chat
      responses:
        '200':
          description: The chat.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
        default:
          $ref: '#/components/responses/Failure'
  /chats/{id}/messages:
    parameters: [{$ref: '#/components/parameters/ID'}]
    get:
      operationId: listChatMessages
      summary: List a chat's messages
      responses:
        '200':
          description: Every message, oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatMessageList'
        default:
          $ref: '#/components/responses/Failure'
  /chats/{id}/read:
    parameters: [{$ref: '#/components/parameters/ID'}]
    post:
      operationId: markChatRead
      summary: Record that the assigned agent has opened a chat
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChatReadReceipt'
      responses:
        '200':
          description: The chat. It is unchanged for any other agent.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
        default:
          $ref: '#/components/responses/Failure'
  /chats/{id}/end:
    parameters: [{$ref: '#/components/parameters/ID'}]
    post:
      operationId: endChat
      summary: End a chat
      description: Only an admin may end another agent's active chat.
      responses:
        '200':
          description: The ended chat.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
        default:
          $ref: '#/components/responses/Failure'
  /chats/{id}/convert:
    parameters: [{$ref: '#/components/parameters/ID'}]
    post:
      operationId: convertChat
      summary: End a chat and copy it to a ticket
      description: A repeated request returns the same ticket. Only an admin may convert another agent's active chat.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChatConversion'
      responses:
        '200':
          description: The ended chat with its `ticketId`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
        default:
          $ref: '#/components/responses/Failure'
  /visitors:
    get:
      operationId: listVisitors
      summary: List the visitors who are on the site now
      parameters: [{$ref: '#/components/parameters/Cursor'}]
      responses:
        '200':
          description: 50 visitors, earliest arrival first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorList'
        default:
          $ref: '#/components/responses/Failure'
  /me/availability:
    patch:
      operationId: updateAvailability
      summary: Go online or away
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AvailabilityChange'
      responses:
        '200':
          description: The new availability.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Availability'
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/ChatRouting'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateChatRouting
      summary: Change working hours and capacity caps
      x-required-role: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChatRoutingChanges'
      responses:
        '200':
          description: The saved settings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatRouting'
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
  /me/password:
    post:
      operationId: changePassword
      summary: Change the password and revoke the other sessions
      description: |
        Errors: 400 `invalid_password`, `password_too_short`, `password_too_long`, `password_too_common` or
        `password_unchanged`, 429 `rate_limited`.
      security: [{session: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChange'
      responses:
        '204':
          description: The password is changed.
        default:
          $ref: '#/components/responses/Failure'
  /me/password/verify:
    post:
      operationId: verifyPassword
      summary: Check the password, to unlock the app
      description: |
        Errors: 400 `invalid_password`, 429 `rate_limited`.
      security: [{session: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordProof'
      responses:
        '204':
          description: The password is correct.
        default:
          $ref: '#/components/responses/Failure'
  /me/two-factor:
    get:
      operationId: getTwoFactorStatus
      summary: Get the state of two-factor sign-in
      security: [{session: []}]
      responses:
        '200':
          description: The state.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TwoFactorStatus'
        default:
          $ref: '#/components/responses/Failure'
  /me/two-factor/enroll:
    post:
      operationId: startTwoFactorEnrollment
      summary: Create a TOTP secret that this session can confirm within 30 minutes
      description: |
        Errors: 400 `invalid_password`, 409 `two_factor_enabled`, 429 `rate_limited`.
      security: [{session: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordProof'
      responses:
        '200':
          description: The secret.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TwoFactorEnrollment'
        default:
          $ref: '#/components/responses/Failure'
  /me/two-factor/enable:
    post:
      operationId: enableTwoFactor
      summary: Confirm the new secret with a code and turn two-factor sign-in on
      description: |
        Errors: 400 `invalid_code`, 409 `enrollment_expired` or `two_factor_enabled`.
      security: [{session: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnrollmentConfirmation'
      responses:
        '200':
          description: The recovery codes, which are returned only once.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecoveryCodes'
        default:
          $ref: '#/components/responses/Failure'
  /me/two-factor/recovery-codes:
    post:
      operationId: regenerateRecoveryCodes
      summary: Replace the recovery codes
      description: |
        Errors: 400 `invalid_password`, 409 `two_factor_disabled`, 429 `rate_limited`, and the code errors of
        `POST /auth/mfa`, whose lockout this operation shares.
      security: [{session: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TwoFactorProof'
      responses:
        '200':
          description: The recovery codes, which are returned only once.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecoveryCodes'
        default:
          $ref: '#/components/responses/Failure'
  /me/two-factor/disable:
    post:
      operationId: disableTwoFactor
      summary: Turn two-factor sign-in off
      description: |
        Errors: 400 `invalid_password`, 409 `two_factor_disabled`, 429 `rate_limited`, and the code errors of
        `POST /auth/mfa`, whose lockout this operation shares.
      security: [{session: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TwoFactorProof'
      responses:
        '204':
          description: Two-factor sign-in is off.
        default:
          $ref: '#/components/responses/Failure'
  /customers:
    get:
      operationId: listCustomers
      summary: List or search customers
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: 25 customers, by name. `q` matches the name, the email address and the organization.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerList'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createCustomer
      summary: Add a customer
      description: 409 `customer_exists`, with `details.customerId`, if a customer has the email address.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerInput'
      responses:
        '201':
          description: The customer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
        default:
          $ref: '#/components/responses/Failure'
  /customers/{id}:
    get:
      operationId: getCustomer
      summary: Get a customer
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The customer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateCustomer
      summary: Change a customer's contact fields
      description: 409 `customer_exists`, with `details.customerId`, if another customer has the email address.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerChanges'
      responses:
        '200':
          description: The updated customer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
        default:
          $ref: '#/components/responses/Failure'
  /customers/{id}/tickets:
    get:
      operationId: listCustomerTickets
      summary: List a customer's ticket history
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: 25 tickets, in the inbox's order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketList'
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/NotificationList'
        default:
          $ref: '#/components/responses/Failure'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the notifications of one ticket, one chat or the whole workspace as read
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationFilter'
      responses:
        '200':
          description: The number that remain unread.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadNotificationCount'
        default:
          $ref: '#/components/responses/Failure'
  /me/notification-summary:
    get:
      operationId: getNotificationSummary
      summary: Get the unread count of each workspace, and this session's push registration
      security: [{session: []}]
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSummary'
        default:
          $ref: '#/components/responses/Failure'
  /me/notification-prefs:
    get:
      operationId: getNotificationPrefs
      summary: Get the user's notification preferences and their current state
      security: [{session: []}]
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPrefs'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateNotificationPrefs
      summary: Change the user's notification preferences
      description: Fails with `equal_times`, `incomplete_window` or `invalid_timezone`.
      security: [{session: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPrefsChanges'
      responses:
        '200':
          description: The updated preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPrefs'
        default:
          $ref: '#/components/responses/Failure'
  /push/tokens:
    post:
      operationId: registerPushToken
      summary: Register this session's device token under the workspace
      description: Replaces the session's previous registration, and any other session's registration of the same token.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenInput'
      responses:
        '204':
          description: The token is registered.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: unregisterPushToken
      summary: Remove this session's device token
      security: [{session: []}]
      responses:
        '204':
          description: The session has no token.
        default:
          $ref: '#/components/responses/Failure'
  /push/test:
    post:
      operationId: sendTestPush
      summary: Send a test push to this session's device, under the rules of every push
      responses:
        '200':
          description: What happened to the push.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TestPushResult'
        default:
          $ref: '#/components/responses/Failure'
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the calling session
      security: [{session: []}]
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/Failure'
  /sessions:
    get:
      operationId: listSessions
      summary: List the user's active sessions
      security: [{session: []}]
      responses:
        '200':
          description: Every session, by latest activity.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionList'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: revokeOtherSessions
      summary: Revoke every session except the calling one
      security: [{session: []}]
      responses:
        '204':
          description: The sessions are revoked.
        default:
          $ref: '#/components/responses/Failure'
  /sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Revoke one of the user's sessions
      security: [{session: []}]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/MessageList'
        default:
          $ref: '#/components/responses/Failure'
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
            schema:
              $ref: '#/components/schemas/MessageInput'
      responses:
        '201':
          description: The message, also for a repeated request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/Message'
        default:
          $ref: '#/components/responses/Failure'
  /tickets:
    get:
      operationId: listTickets
      summary: List or search the inbox
      parameters:
        - name: filter
          in: query
          schema: {$ref: '#/components/schemas/TicketFilter'}
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: |
            25 tickets, unresolved first and then by latest update. `q` matches the subject, the requester's
            name and the number.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketList'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createTicket
      summary: Create a ticket whose first message is the agent's
      description: 409 `idempotency_key_reused` if the key created a ticket with other content.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketInput'
      responses:
        '201':
          description: The ticket, also for a repeated request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/Ticket'
        default:
          $ref: '#/components/responses/Failure'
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
            schema:
              $ref: '#/components/schemas/TicketChanges'
      responses:
        '200':
          description: The updated ticket.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
        default:
          $ref: '#/components/responses/Failure'
  /tickets/{id}/read:
    post:
      operationId: markTicketRead
      summary: Mark a ticket as read by the signed-in user
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The ticket is read.
        default:
          $ref: '#/components/responses/Failure'
  /tags:
    get:
      operationId: listTags
      summary: Suggest tags
      responses:
        '200':
          description: The 50 most frequent tags of the first 1,000 tickets in the inbox.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagList'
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
# Socket.IO payloads of live chat. docs/chat.md lists the events.
components:
  parameters:
    DownloadToken:
      name: token
      in: query
      required: true
      schema:
        type: string
        maxLength: 1000
        example: signed-token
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
    SearchQuery:
      name: q
      in: query
      description: Words in any order. Letter case and accents are ignored.
      allowEmptyValue: true
      x-go-type-skip-optional-pointer: true
      schema:
        type: string
        maxLength: 200
  responses:
    Download:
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
    Failure:
      description: The request failed. A 429 carries `Retry-After` in seconds.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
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
        thumbnailUrl:
          type: string
          description: The signed URL of the thumbnail, which expires with `url`. Only an image has one.
          x-go-type-skip-optional-pointer: true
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
        retryAfterSeconds:
          type: integer
          description: The remaining time of a lockout that earlier wrong codes caused.
          x-go-type-skip-optional-pointer: true
    SecondFactorCode:
      type: string
      description: Six ASCII, Arabic-Indic or full-width digits, or a recovery code. Case, spaces and hyphens are ignored.
      maxLength: 100
    ChallengeAnswer:
      type: object
      required: [challengeToken, code]
      properties:
        challengeToken:
          type: string
          maxLength: 1000
        code:
          $ref: '#/components/schemas/SecondFactorCode'
    SessionToken:
      type: object
      required: [token]
      properties:
        token:
          type: string
    PasswordResetInput:
      type: object
      required: [email]
      properties:
        email:
          type: string
          maxLength: 320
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
      required: [id, workspaceId, agentId, customerId, customer, startsAt, endsAt, meetingUrl, provider, status, cancelReason]
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        agentId:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
        customer:
          $ref: '#/components/schemas/Requester'
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        meetingUrl:
          type: string
        provider:
          $ref: '#/components/schemas/MeetingProvider'
        status:
          $ref: '#/components/schemas/BookingStatus'
        cancelReason:
          type: string
          nullable: true
    BookingList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Booking'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    BookingInput:
      type: object
      required: [customerId, startsAt, meetingUrl, idempotencyKey]
      properties:
        customerId:
          type: string
          format: uuid
        startsAt:
          type: string
          format: date-time
          example: '2027-01-13T09:00:00Z'
        meetingUrl:
          type: string
          maxLength: 800
          description: An HTTPS URL. A URL without a scheme gets `https://`.
          example: https://meet.example/support
        idempotencyKey:
          type: string
          minLength: 1
          maxLength: 100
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
        startsAt:
          type: string
          format: date-time
          example: '2027-01-13T10:00:00Z'
    SlotList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    EmptyPayload:
      type: object
      description: The payload of an event that needs no data.
      additionalProperties: true
    ChatReference:
      type: object
      description: The payload of `chat:accept` and `chat:typing`.
      required: [chatId]
      properties:
        chatId:
          type: string
          format: uuid
    AgentChatMessageInput:
      type: object
      description: The payload of an agent's `chat:send`.
      required: [chatId, body, idempotencyKey]
      properties:
        chatId:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
          maxLength: 10000
        idempotencyKey:
          type: string
          minLength: 1
          maxLength: 100
    VisitorUpdate:
      type: object
      description: The payload of `visitor:update`, which holds one second of changes.
      required: [visitors, visitorCount, isTruncated]
      properties:
        visitors:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/Visitor'
        visitorCount:
          type: integer
        isTruncated:
          type: boolean
          description: Too many visitors changed to list them.
    VisitorHandshake:
      type: object
      description: The `auth` of a connection to the `/visitor` namespace.
      required: [workspaceId, pageUrl]
      properties:
        workspaceId:
          type: string
          format: uuid
        pageUrl:
          type: string
          maxLength: 2000
          example: 'https://shop.example/pricing'
        token:
          type: string
          maxLength: 1000
          x-go-type-skip-optional-pointer: true
        timezone:
          type: string
          maxLength: 64
          x-go-type-skip-optional-pointer: true
    VisitorHeartbeat:
      type: object
      description: The payload of `visitor:heartbeat`.
      required: [pageUrl]
      properties:
        pageUrl:
          type: string
          maxLength: 2000
          example: 'https://shop.example/pricing'
    VisitorContact:
      type: object
      description: The payload of `visitor:identify`.
      required: [email]
      properties:
        name:
          type: string
          maxLength: 100
          x-go-type-skip-optional-pointer: true
        email:
          type: string
          maxLength: 320
          example: maya@brightline.example
    VisitorChatMessageInput:
      type: object
      description: The payload of a visitor's `chat:send`.
      required: [body, idempotencyKey]
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 2000
        idempotencyKey:
          type: string
          minLength: 1
          maxLength: 100
    VisitorSession:
      type: object
      description: The acknowledgement of `visitor:sync`.
      required: [token, state, messages]
      properties:
        token:
          type: string
          description: Resumes this visitor in a later handshake.
        state:
          $ref: '#/components/schemas/VisitorState'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
    VisitorState:
      type: object
      description: The payload of `visitor:state`.
      required: [hasEmail, hasOnlineAgent]
      properties:
        hasEmail:
          type: boolean
        hasOnlineAgent:
          type: boolean
        closure:
          $ref: '#/components/schemas/WorkspaceClosure'
        chat:
          $ref: '#/components/schemas/VisitorChat'
    VisitorChat:
      type: object
      description: What a visitor may know about their latest chat.
      required: [id, status, hasTicket, version]
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ChatStatus'
        agentName:
          type: string
        hasTicket:
          type: boolean
        version:
          type: integer
    WidgetConfigRequest:
      type: object
      description: The payload of `widget:config`.
      required: [languages]
      properties:
        languages:
          type: string
          maxLength: 500
          example: 'de-CH,en'
          description: In Accept-Language form.
    WidgetConfig:
      type: object
      description: The acknowledgement of `widget:config`.
      required: [workspaceName, locale, direction, texts]
      properties:
        workspaceName:
          type: string
        locale:
          $ref: '#/components/schemas/Locale'
        direction:
          type: string
          description: The HTML dir attribute.
        texts:
          type: object
          additionalProperties:
            type: string
    Visitor:
      type: object
      required: [id, workspaceId, pageUrl, country, arrivedAt, name, email, isPresent]
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        pageUrl:
          type: string
          description: Without query string or fragment.
        country:
          type: string
          description: An ISO 3166-1 alpha-2 code. Empty if unknown.
        arrivedAt:
          type: string
          format: date-time
        name:
          type: string
          description: Unverified. Empty for an anonymous visitor.
        email:
          type: string
          description: Unverified. Empty for an anonymous visitor.
        isPresent:
          type: boolean
        customerId:
          type: string
          format: uuid
          description: Set once a chat has become a ticket.
        chatId:
          type: string
          format: uuid
          description: The open chat. In visitor lists only.
        chatAgentId:
          type: string
          format: uuid
          description: The agent of `chatId`.
    VisitorList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Visitor'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    ChatStatus:
      type: string
      enum: [queued, active, ended]
    ChatSender:
      type: string
      enum: [agent, visitor]
    Chat:
      type: object
      description: Also the payload of `chat:new` and `chat:updated`.
      required: [id, workspaceId, visitorId, visitor, status, startedAt, proactive, unreadCount, version]
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        visitorId:
          type: string
          format: uuid
        visitor:
          $ref: '#/components/schemas/Visitor'
        agentId:
          type: string
          format: uuid
        agentName:
          type: string
        status:
          $ref: '#/components/schemas/ChatStatus'
        startedAt:
          type: string
          format: date-time
        proactive:
          type: boolean
        unreadCount:
          type: integer
          description: The visitor's messages that the agent has not read.
        lastMessage:
          $ref: '#/components/schemas/ChatMessagePreview'
        ticketId:
          type: string
          format: uuid
        version:
          type: integer
          description: An event with a lower version than the client holds is stale.
    ChatMessagePreview:
      type: object
      required: [sender, excerpt, createdAt]
      properties:
        sender:
          $ref: '#/components/schemas/ChatSender'
        excerpt:
          type: string
        createdAt:
          type: string
          format: date-time
    ChatList:
      type: object
      required: [items, nextCursor, availability, visitorCount]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Chat'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        availability:
          $ref: '#/components/schemas/Availability'
        visitorCount:
          type: integer
        closure:
          $ref: '#/components/schemas/WorkspaceClosure'
    WorkspaceClosure:
      type: object
      description: Present outside working hours.
      properties:
        opensAt:
          type: string
          format: date-time
          description: Absent if every day is closed.
    ChatMessage:
      type: object
      description: Also the payload of `chat:message`, and the acknowledgement of `chat:send`.
      required: [id, chatId, sequence, sender, authorName, body, idempotencyKey, createdAt]
      properties:
        id:
          type: string
          format: uuid
        chatId:
          type: string
          format: uuid
        sequence:
          type: integer
          description: Counts from 1 in each chat.
        sender:
          $ref: '#/components/schemas/ChatSender'
        authorId:
          type: string
          format: uuid
          description: The agent's user id. Absent from a visitor's message, and never sent to a visitor.
        authorName:
          type: string
          description: The agent's name. Empty for the visitor.
        body:
          type: string
        idempotencyKey:
          type: string
        createdAt:
          type: string
          format: date-time
    ChatMessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    ChatStart:
      type: object
      required: [visitorId]
      properties:
        visitorId:
          type: string
          format: uuid
    ChatReadReceipt:
      type: object
      required: [sequence]
      properties:
        sequence:
          type: integer
          minimum: 0
          maximum: 1000
          description: Of the last message on screen.
    ChatConversion:
      type: object
      description: The requester. Each field defaults to what the visitor gave; an anonymous visitor needs both.
      properties:
        name:
          type: string
          maxLength: 100
          x-go-type-skip-optional-pointer: true
        email:
          type: string
          maxLength: 320
          x-go-type-skip-optional-pointer: true
    Availability:
      type: object
      description: Also the payload of `availability:updated`.
      required: [online, capacityCap]
      properties:
        online:
          type: boolean
        capacityCap:
          type: integer
    AvailabilityChange:
      type: object
      required: [online]
      properties:
        online:
          type: boolean
    ChatRouting:
      type: object
      required: [timezone, workingHours, agents]
      properties:
        timezone:
          type: string
        workingHours:
          $ref: '#/components/schemas/WorkingHours'
        agents:
          type: array
          items:
            $ref: '#/components/schemas/AgentLoad'
    AgentLoad:
      type: object
      required: [userId, displayName, online, capacityCap, activeChatCount]
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        online:
          type: boolean
        capacityCap:
          type: integer
        activeChatCount:
          type: integer
    ChatRoutingChanges:
      type: object
      properties:
        timezone:
          type: string
          maxLength: 64
          example: Europe/Berlin
        workingHours:
          $ref: '#/components/schemas/WorkingHours'
        agents:
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/CapacityChange'
          x-go-type-skip-optional-pointer: true
    CapacityChange:
      type: object
      required: [userId, capacityCap]
      properties:
        userId:
          type: string
          format: uuid
        capacityCap:
          type: integer
          minimum: 1
          maximum: 20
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
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword:
          type: string
          maxLength: 1024
        newPassword:
          type: string
          maxLength: 1024
          description: At least 8 characters, at most 72 UTF-8 bytes, and not a common password.
    PasswordProof:
      type: object
      required: [password]
      properties:
        password:
          type: string
          maxLength: 1024
    TwoFactorProof:
      type: object
      required: [password, code]
      properties:
        password:
          type: string
          maxLength: 1024
        code:
          $ref: '#/components/schemas/SecondFactorCode'
    TwoFactorStatus:
      type: object
      required: [isEnabled, recoveryCodeCount]
      properties:
        isEnabled:
          type: boolean
        recoveryCodeCount:
          type: integer
          description: The number of unused recovery codes.
    TwoFactorEnrollment:
      type: object
      required: [secret, otpauthUrl]
      properties:
        secret:
          type: string
          description: Base32.
        otpauthUrl:
          type: string
    EnrollmentConfirmation:
      type: object
      required: [code]
      properties:
        code:
          type: string
          maxLength: 100
    RecoveryCodes:
      type: object
      required: [recoveryCodes]
      properties:
        recoveryCodes:
          type: array
          items:
            type: string
    Customer:
      type: object
      required: [id, workspaceId, name, email, organization, phone, ticketCount]
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        organization:
          type: string
          nullable: true
        phone:
          type: string
          nullable: true
        ticketCount:
          type: integer
    CustomerList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Customer'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    CustomerInput:
      type: object
      description: A bad address gives 400 `invalid_email`, and a bad number 400 `invalid_phone`.
      required: [name, email]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        email:
          type: string
          maxLength: 320
          example: maya@brightline.example
        organization:
          type: string
          maxLength: 100
          nullable: true
        phone:
          type: string
          maxLength: 40
          nullable: true
          example: +1 415 555 0142
    CustomerChanges:
      type: object
      description: An absent field is unchanged. Null or an empty string removes the organization or the phone.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        email:
          type: string
          maxLength: 320
          example: maya.okafor@brightline.example
        organization:
          type: string
          maxLength: 100
          nullable: true
        phone:
          type: string
          maxLength: 40
          nullable: true
          example: +1 415 555 0142
    NotificationKind:
      type: string
      enum: [assigned, replied, mentioned, sla_risk, new_chat, reply_not_delivered, invitation_not_delivered, chat_requeued]
    QuietReason:
      type: string
      enum: [quiet_hours, paused]
      x-go-type-skip-optional-pointer: true
    Notification:
      type: object
      required: [id, workspaceId, kind, actorName, subject, excerpt, isRead, createdAt]
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NotificationKind'
        actorName:
          type: string
          description: The agent, customer or visitor who caused the event. Empty for a job or an anonymous visitor.
        ticketId:
          type: string
          format: uuid
        ticketNumber:
          type: integer
          x-go-type-skip-optional-pointer: true
        subject:
          type: string
        chatId:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
        excerpt:
          type: string
        quietReason:
          $ref: '#/components/schemas/QuietReason'
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
    NotificationList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    NotificationFilter:
      type: object
      description: An empty filter matches every notification. Also the payload of the `notification:read` socket event.
      additionalProperties: false
      properties:
        ticketId:
          type: string
          format: uuid
        chatId:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
    UnreadNotificationCount:
      type: object
      description: Also the payload of the `notification:count` socket event, which every socket of the user receives.
      required: [workspaceId, unreadCount]
      properties:
        workspaceId:
          type: string
          format: uuid
        unreadCount:
          type: integer
    PushRegistration:
      type: object
      required: [token, workspaceId]
      properties:
        token:
          type: string
        workspaceId:
          type: string
          format: uuid
    NotificationSummary:
      type: object
      required: [unreadCounts]
      properties:
        unreadCounts:
          type: object
          description: Keyed by workspace id. A workspace with nothing unread is omitted.
          additionalProperties:
            type: integer
        pushRegistration:
          $ref: '#/components/schemas/PushRegistration'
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
        userId:
          type: string
          format: uuid
        assigned:
          type: boolean
        replied:
          type: boolean
        mentioned:
          type: boolean
        slaRisk:
          type: boolean
        newChat:
          type: boolean
        quietStart:
          type: string
          nullable: true
          description: Null while quiet hours are off.
        quietEnd:
          type: string
          nullable: true
          description: Null while quiet hours are off.
        lastQuietStart:
          type: string
          description: The last `quietStart` that was not null.
        lastQuietEnd:
          type: string
          description: The last `quietEnd` that was not null.
        quietWeekdays:
          type: array
          description: The days on which a window starts.
          items:
            $ref: '#/components/schemas/QuietWeekday'
        quietTz:
          type: string
          description: The pinned zone or else the user's `timezone`.
        isQuietTzPinned:
          type: boolean
        isQuiet:
          type: boolean
          description: Whether quiet hours or a pause suppress pushes now.
        quietUntil:
          type: string
          format: date-time
          description: When pushes resume, after both the pause and quiet hours. Present while `isQuiet`.
        isInQuietHours:
          type: boolean
        quietHoursChangeAt:
          type: string
          format: date-time
          description: When `isInQuietHours` next changes. Absent while quiet hours are off.
        pausedUntil:
          type: string
          format: date-time
          description: Present during a pause.
        hasPushGateway:
          type: boolean
          description: Whether the server can reach an app in the background.
    NotificationPrefsChanges:
      type: object
      properties:
        assigned:
          type: boolean
        replied:
          type: boolean
        mentioned:
          type: boolean
        slaRisk:
          type: boolean
        newChat:
          type: boolean
        quietStart:
          type: string
          nullable: true
          maxLength: 5
          example: '22:00'
          description: HH:mm. Set both times to null to switch quiet hours off.
        quietEnd:
          type: string
          nullable: true
          maxLength: 5
          example: '07:00'
        quietWeekdays:
          type: array
          minItems: 1
          maxItems: 7
          uniqueItems: true
          items:
            $ref: '#/components/schemas/QuietWeekday'
        quietTz:
          type: string
          nullable: true
          maxLength: 64
          example: Europe/Berlin
          description: An IANA zone to pin, or null to follow the user's `timezone`.
        pause:
          $ref: '#/components/schemas/PauseLength'
    PushTokenInput:
      type: object
      required: [token]
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
          example: 740f4707bebcf74f
        appId:
          type: string
          maxLength: 155
          description: The bundle identifier, which APNs requires as the topic.
          x-go-type-skip-optional-pointer: true
    PushOutcome:
      type: string
      enum: [sent_over_socket, sent_to_gateway, quiet_hours, paused, no_gateway, no_token, token_rejected, gateway_failed]
    TestPushResult:
      type: object
      required: [outcome]
      properties:
        outcome:
          $ref: '#/components/schemas/PushOutcome'
        quietUntil:
          type: string
          format: date-time
    PushTarget:
      type: object
      description: What a tap on the push opens.
      required: [workspaceId]
      properties:
        workspaceId:
          type: string
          format: uuid
        ticketId:
          type: string
          format: uuid
        chatId:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
    Push:
      type: object
      description: Payload of the `push:show` socket event. The app answers with `push:received`.
      required: [id, title, body, data]
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        data:
          $ref: '#/components/schemas/PushTarget'
    PushReceipt:
      type: object
      description: Payload of the `push:received` socket event.
      required: [id]
      properties:
        id:
          type: string
          format: uuid
    AppState:
      type: object
      description: Payload of the `app:state` socket event. The foreground state expires after 60 seconds unless it is sent again.
      required: [isForeground]
      properties:
        isForeground:
          type: boolean
    Session:
      type: object
      required: [id, userId, deviceName, platform, lastSeenAt, isCurrent]
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        deviceName:
          type: string
        platform:
          type: string
        lastSeenAt:
          type: string
          format: date-time
          description: Updated at most once a minute.
        isCurrent:
          type: boolean
    SessionList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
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
      required: [id, ticketId, kind, authorType, authorId, authorName, body, isInternal, attachments, createdAt]
      properties:
        id:
          type: string
          format: uuid
        ticketId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/MessageKind'
        authorType:
          $ref: '#/components/schemas/AuthorType'
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          description: Empty for the system.
        body:
          type: string
        isInternal:
          type: boolean
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        deliveryStatus:
          $ref: '#/components/schemas/DeliveryStatus'
        mentions:
          type: array
          items:
            $ref: '#/components/schemas/Mention'
          x-go-type-skip-optional-pointer: true
        changes:
          type: array
          items:
            $ref: '#/components/schemas/PropertyChange'
          x-go-type-skip-optional-pointer: true
        quotedText:
          type: string
          description: The quoted history of an email, which is not part of `body`.
          x-go-type-skip-optional-pointer: true
        refusedFiles:
          type: array
          items:
            $ref: '#/components/schemas/RefusedFile'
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
        createdAt:
          type: string
          format: date-time
    RefusedFile:
      type: object
      description: A file of an email that broke the attachment rules.
      required: [name, code]
      properties:
        name:
          type: string
        code:
          type: string
          example: attachment_too_large
    Mention:
      type: object
      description: The range [start, end) of `body`, in UTF-16 code units, including the @.
      required: [userId, start, end]
      properties:
        userId:
          type: string
          format: uuid
        start:
          type: integer
        end:
          type: integer
    PropertyChange:
      type: object
      required: [field]
      properties:
        field:
          type: string
          enum: [status, priority, assignee, group, tags]
        value:
          type: string
          description: The new status, priority, assignee name or group name. Absent if it was removed.
          x-go-type-skip-optional-pointer: true
        assigneeId:
          type: string
          format: uuid
        addedTags:
          type: array
          items:
            type: string
          x-go-type-skip-optional-pointer: true
        removedTags:
          type: array
          items:
            type: string
          x-go-type-skip-optional-pointer: true
    MessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    MessageInput:
      type: object
      required: [body, isInternal, idempotencyKey]
      properties:
        body:
          type: string
          description: May be empty if the message has a file.
          maxLength: 20000
          example: I have refunded the second charge.
        isInternal:
          type: boolean
        attachmentIds:
          type: array
          maxItems: 10
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
        mentionedUserIds:
          type: array
          description: Teammates chosen in the picker. They decide an `@name` that fits several members.
          maxItems: 50
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
        ticketChanges:
          $ref: '#/components/schemas/TicketChanges'
        lastSeenMessageId:
          type: string
          format: uuid
          description: The newest thread entry, of either kind, that the agent has seen.
        idempotencyKey:
          type: string
          minLength: 1
          maxLength: 100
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
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        number:
          type: integer
        subject:
          type: string
        status:
          $ref: '#/components/schemas/TicketStatus'
        priority:
          $ref: '#/components/schemas/TicketPriority'
        channel:
          $ref: '#/components/schemas/TicketChannel'
        groupId:
          type: string
          format: uuid
          nullable: true
        groupName:
          type: string
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        assigneeName:
          type: string
          nullable: true
        requesterId:
          type: string
          format: uuid
        requester:
          $ref: '#/components/schemas/Requester'
        tags:
          type: array
          items:
            type: string
        slaDueAt:
          type: string
          format: date-time
          nullable: true
        followUpOf:
          $ref: '#/components/schemas/TicketReference'
        isUnread:
          type: boolean
          description: In a socket event, the value for every user who is not in `readerIds`.
        readerIds:
          type: array
          description: The users who have seen the latest message.
          items:
            type: string
            format: uuid
        version:
          type: integer
          description: Increases with each change, so that a client can drop an event that arrives late.
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
    Requester:
      type: object
      required: [id, name, email, organization]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        organization:
          type: string
          nullable: true
    TicketReference:
      type: object
      description: The closed ticket that a follow-up continues.
      required: [id, number]
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
    TicketList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Ticket'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        counts:
          $ref: '#/components/schemas/TicketCounts'
    TicketCounts:
      type: object
      description: Unresolved tickets per filter, whatever the search. Only the first inbox page has them.
      required: [mine, unassigned, all]
      properties:
        mine:
          type: integer
        unassigned:
          type: integer
        all:
          type: integer
    WorkspaceTicketCounts:
      type: object
      description: Payload of the `ticket:counts` socket event, sent when a count of unresolved tickets changes.
      required: [byAssignee, unassigned, all]
      properties:
        byAssignee:
          type: object
          description: Keyed by user id. A missing user has none.
          additionalProperties:
            type: integer
        unassigned:
          type: integer
        all:
          type: integer
    TicketRead:
      type: object
      description: Payload of the `ticket:read` socket event, sent to the reader's own devices.
      required: [ticketId]
      properties:
        ticketId:
          type: string
          format: uuid
    TicketInput:
      type: object
      required: [requesterId, subject, body, idempotencyKey]
      properties:
        requesterId:
          type: string
          format: uuid
        subject:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          maxLength: 20000
          example: The customer asked for a copy of the invoice.
        isInternal:
          type: boolean
          description: |
            True unless given, so that nothing is emailed by accident. A note starts a new `phone` ticket, and
            a public message an open `email` ticket.
        attachmentIds:
          type: array
          maxItems: 10
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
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
          maxItems: 20
          items:
            type: string
            maxLength: 40
        followUpOfTicketId:
          type: string
          format: uuid
          description: A closed ticket.
        idempotencyKey:
          type: string
          minLength: 1
          maxLength: 100
    TicketChanges:
      type: object
      description: |
        An absent field is unchanged. The status can be set to open, pending or solved.
        A ticket has at most 20 tags, which are stored in lower case.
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
    TagList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            type: string
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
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
