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
              schema: { $ref: '#/components/schemas/ServerInfo' }
        default: { $ref: '#/components/responses/Failure' }
components:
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
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      allowEmptyValue: true
      x-go-type-skip-optional-pointer: true
      schema: { type: string, maxLength: 2000 }
  responses:
    Failure:
      description: The request failed. A 429 carries `Retry-After` in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorBody' }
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
        product: { type: string, example: covedesk }
        version: { type: string }
    NextCursor:
      type: string
      nullable: true
      description: The `cursor` of the next page, or null on the last page.
