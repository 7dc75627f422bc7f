paths:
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
            schema: { $ref: '#/components/schemas/CrashReport' }
      responses:
        '204':
          description: The report is stored.
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    CrashReport:
      type: object
      additionalProperties: false
      required: [errorType, stackFrames, appVersion, platform]
      properties:
        errorType: { type: string, maxLength: 100, example: TypeError }
        stackFrames:
          type: array
          maxItems: 50
          items: { type: string, maxLength: 300 }
        appVersion: { type: string, maxLength: 30, example: 1.0.0 }
        platform: { type: string, maxLength: 30, example: ios }
