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
                file: { type: string, format: binary, maxLength: 20971520 }
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Failure' }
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
        '200': { $ref: '#/components/responses/Download' }
        default: { $ref: '#/components/responses/Failure' }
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
        '200': { $ref: '#/components/responses/Download' }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    DownloadToken:
      name: token
      in: query
      required: true
      schema: { type: string, maxLength: 1000, example: signed-token }
  responses:
    Download:
      description: The file, as a download.
      headers:
        Content-Disposition: { required: true, schema: { type: string } }
        Content-Security-Policy: { required: true, schema: { type: string } }
      content:
        '*/*':
          schema: { type: string, format: binary }
  schemas:
    Attachment:
      type: object
      required: [id, url, mime, sizeBytes, name]
      properties:
        id: { type: string, format: uuid }
        url: { type: string, description: A signed download URL that is valid for one hour. }
        thumbnailUrl:
          type: string
          description: The signed URL of the thumbnail, which expires with `url`. Only an image has one.
          x-go-type-skip-optional-pointer: true
        mime: { type: string }
        sizeBytes: { type: integer, format: int64 }
        name: { type: string }
