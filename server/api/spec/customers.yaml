paths:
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
              schema: { $ref: '#/components/schemas/CustomerList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCustomer
      summary: Add a customer
      description: 409 `customer_exists`, with `details.customerId`, if a customer has the email address.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CustomerInput' }
      responses:
        '201':
          description: The customer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Customer' }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/Customer' }
        default: { $ref: '#/components/responses/Failure' }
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
            schema: { $ref: '#/components/schemas/CustomerChanges' }
      responses:
        '200':
          description: The updated customer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Customer' }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/TicketList' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Customer:
      type: object
      required: [id, workspaceId, name, email, organization, phone, ticketCount]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        organization: { type: string, nullable: true }
        phone: { type: string, nullable: true }
        ticketCount: { type: integer }
    CustomerList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Customer' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    CustomerInput:
      type: object
      description: A bad address gives 400 `invalid_email`, and a bad number 400 `invalid_phone`.
      required: [name, email]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        email: { type: string, maxLength: 320, example: maya@brightline.example }
        organization: { type: string, maxLength: 100, nullable: true }
        phone: { type: string, maxLength: 40, nullable: true, example: +1 415 555 0142 }
    CustomerChanges:
      type: object
      description: An absent field is unchanged. Null or an empty string removes the organization or the phone.
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        email: { type: string, maxLength: 320, example: maya.okafor@brightline.example }
        organization: { type: string, maxLength: 100, nullable: true }
        phone: { type: string, maxLength: 40, nullable: true, example: +1 415 555 0142 }
