openapi: 3.0.3
info:
  title: Terang API
  version: 1.0.0
  description: >-
    The source of the server's handler interface and the app's types. Every record belongs to the
    session's member; another member's id is a 404.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [service]
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceStatus' }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [service]
      summary: Report whether the database and storage answer
      security: []
      responses:
        '200':
          description: The server accepts requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceStatus' }
        default: { $ref: '#/components/responses/Failure' }
  /config:
    get:
      operationId: getConfig
      tags: [service]
      summary: Get the settings that the app needs before sign-in
      security: []
      responses:
        '200':
          description: The public settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicConfig' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/email/request:
    post:
      operationId: requestEmailCode
      tags: [auth]
      summary: Email a six-digit sign-in code
      description: >-
        Fails with 429 `resend_too_soon` or `email_locked`, both with `retryAfterSeconds`, or with 503
        `email_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeRequest' }
      responses:
        '200':
          description: The code was sent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmailCodeReceipt' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      tags: [auth]
      summary: Exchange an emailed code for a session
      description: >-
        A wrong, used or expired code is 400 `code_incorrect` or `code_expired`. The fifth wrong code locks
        the address for 15 minutes with 429 `email_locked`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [auth]
      summary: Exchange an ID token from Google for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IdentityToken' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/apple:
    post:
      operationId: signInWithApple
      tags: [auth]
      summary: Exchange an ID token from Apple for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IdentityToken' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/signout:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the current session
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Failure' }
  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: Get the member's account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      tags: [account]
      summary: Update personal details, app lock or consent
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account
      responses:
        '204':
          description: Sessions and shares are revoked, and the purge is enqueued.
        default: { $ref: '#/components/responses/Failure' }
  /export:
    get:
      operationId: exportAccount
      tags: [account]
      summary: Download all of the member's data
      responses:
        '200':
          description: A streamed ZIP archive.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /reports:
    get:
      operationId: listReports
      tags: [reports]
      summary: List reports, newest first, without drafts
      responses:
        '200':
          description: The reports.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createReport
      tags: [reports]
      summary: Create a draft in status `uploading`
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportCreation' }
      responses:
        '201':
          description: The draft, which expires after a day.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getReport
      tags: [reports]
      summary: Get a report with its rows and pages
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportDetail' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateReport
      tags: [reports]
      summary: Change a report's title, type or date
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportUpdate' }
      responses:
        '200':
          description: The updated report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportDetail' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteReport
      tags: [reports]
      summary: Delete a report or draft with its rows and files
      responses:
        '204':
          description: The report is deleted.
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}/files:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: uploadReportFile
      tags: [reports]
      summary: Store one file of a draft
      description: >-
        Sending a `fileIndex` again replaces that file. Fails with 413 `file_too_large`, or with 422
        `unsupported_file_type`, `image_too_large`, `password_required`, `password_incorrect`,
        `invalid_page_numbers` or `too_many_pages`, which carries `pageCount`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ReportFileUpload' }
      responses:
        '200':
          description: The report, in status `processing` after its last file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}/retry:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: retryReport
      tags: [reports]
      summary: Extract a report again, keeping the member's edits
      responses:
        '200':
          description: The report, in status `processing`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}/pages/{pageNumber}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/PageNumber'
    get:
      operationId: getReportPage
      tags: [reports]
      summary: Get a page as an image
      parameters:
        - name: size
          in: query
          schema: { $ref: '#/components/schemas/PageSize' }
      responses:
        '200':
          description: The upright page.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}/rows:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listResultRows
      tags: [reports]
      summary: List a report's rows in printed order
      responses:
        '200':
          description: The rows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResultRowList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createResultRow
      tags: [reports]
      summary: Add a result that extraction missed
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResultRowCreation' }
      responses:
        '201':
          description: The new row.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResultRow' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}/rows/{rowId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/RowId'
    patch:
      operationId: updateResultRow
      tags: [reports]
      summary: Confirm, correct or map a row
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResultRowUpdate' }
      responses:
        '200':
          description: The updated row.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResultRow' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteResultRow
      tags: [reports]
      summary: Remove a row
      responses:
        '204':
          description: The row is removed.
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}/metrics:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReportMetrics
      tags: [wearables]
      summary: Get wearable averages for the 30 days before a report
      responses:
        '200':
          description: One average for each metric that has enough days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MetricAverageList' }
        default: { $ref: '#/components/responses/Failure' }
  /files/{key}:
    parameters:
      - $ref: '#/components/parameters/Key'
    get:
      operationId: getFile
      tags: [reports]
      summary: Download an uploaded file as it was received
      responses:
        '200':
          description: The PDF, JPEG or PNG.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /events:
    get:
      operationId: streamEvents
      tags: [events]
      summary: Open a WebSocket for report status changes
      description: >-
        The client sends `{"token": "<session token>"}` as its first message. The server closes the
        connection when that session is not valid.
      security: []
      responses:
        '101':
          description: Each message from the server is one event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportEvent' }
        default: { $ref: '#/components/responses/Failure' }
  /biomarkers:
    get:
      operationId: listBiomarkers
      tags: [biomarkers]
      summary: List the catalogue
      responses:
        '200':
          description: Every supported biomarker, in panel order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BiomarkerList' }
        default: { $ref: '#/components/responses/Failure' }
  /trends:
    get:
      operationId: listTrends
      tags: [trends]
      summary: List tracked biomarkers, those worth attention first
      responses:
        '200':
          description: The trends.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrendList' }
        default: { $ref: '#/components/responses/Failure' }
  /trends/{biomarkerCode}:
    parameters:
      - $ref: '#/components/parameters/BiomarkerCode'
    get:
      operationId: getTrend
      tags: [trends]
      summary: Get one biomarker's trend with every reading
      responses:
        '200':
          description: The trend.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrendDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /sparks:
    get:
      operationId: listSparks
      tags: [sparks]
      summary: List Sparks, most important first
      parameters:
        - name: includeDismissed
          in: query
          schema: { type: boolean }
      responses:
        '200':
          description: The Sparks.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SparkList' }
        default: { $ref: '#/components/responses/Failure' }
  /sparks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateSpark
      tags: [sparks]
      summary: Dismiss or restore a Spark
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SparkUpdate' }
      responses:
        '200':
          description: The updated Spark.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Spark' }
        default: { $ref: '#/components/responses/Failure' }
  /family:
    get:
      operationId: listFamilyMembers
      tags: [family]
      summary: List the family history
      responses:
        '200':
          description: The relatives.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FamilyMemberList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createFamilyMember
      tags: [family]
      summary: Add a relative
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FamilyMemberCreation' }
      responses:
        '201':
          description: The new relative.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FamilyMember' }
        default: { $ref: '#/components/responses/Failure' }
  /family/conditions:
    get:
      operationId: listFamilyConditions
      tags: [family]
      summary: List condition names to suggest
      responses:
        '200':
          description: The conditions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FamilyConditionList' }
        default: { $ref: '#/components/responses/Failure' }
  /family/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateFamilyMember
      tags: [family]
      summary: Edit a relative
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FamilyMemberUpdate' }
      responses:
        '200':
          description: The updated relative.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FamilyMember' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteFamilyMember
      tags: [family]
      summary: Remove a relative
      responses:
        '204':
          description: The relative is removed.
        default: { $ref: '#/components/responses/Failure' }
  /connections:
    get:
      operationId: listConnections
      tags: [wearables]
      summary: List wearable connections
      responses:
        '200':
          description: The connections.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConnectionList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createConnection
      tags: [wearables]
      summary: Connect or reconnect a provider
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConnectionCreation' }
      responses:
        '201':
          description: The provider's connection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Connection' }
        default: { $ref: '#/components/responses/Failure' }
  /connections/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateConnection
      tags: [wearables]
      summary: Record lost or restored access
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConnectionUpdate' }
      responses:
        '200':
          description: The updated connection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Connection' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteConnection
      tags: [wearables]
      summary: Disconnect a provider
      parameters:
        - name: deleteData
          in: query
          description: Also delete the provider's daily metrics.
          schema: { type: boolean }
      responses:
        '204':
          description: The connection is in status `disconnected`.
        default: { $ref: '#/components/responses/Failure' }
  /metrics:
    get:
      operationId: listDailyMetrics
      tags: [wearables]
      summary: List stored daily metrics from every provider, oldest first
      parameters:
        - name: metric
          in: query
          schema: { $ref: '#/components/schemas/Metric' }
        - name: from
          in: query
          schema: { type: string, format: date }
        - name: to
          in: query
          schema: { type: string, format: date }
      responses:
        '200':
          description: The daily metrics.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DailyMetricList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: syncDailyMetrics
      tags: [wearables]
      summary: Upsert daily metrics by date, provider and metric
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MetricSync' }
      responses:
        '200':
          description: Implausible items are skipped; the rest are stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MetricSyncResult' }
        default: { $ref: '#/components/responses/Failure' }
  /metrics/overview:
    get:
      operationId: getMetricOverview
      tags: [wearables]
      summary: Get the last 90 days of each metric, from one source each
      responses:
        '200':
          description: The series.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MetricOverview' }
        default: { $ref: '#/components/responses/Failure' }
  /chat:
    get:
      operationId: listChatMessages
      tags: [assistant]
      summary: List a page of the conversation
      parameters:
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: { type: string, format: uuid }
        - name: limit
          in: query
          description: Defaults to 30.
          schema: { type: integer, minimum: 1, maximum: 100 }
      responses:
        '200':
          description: The latest messages before the cursor, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMessageList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: askQuestion
      tags: [assistant]
      summary: Ask a question
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatQuestion' }
      responses:
        '200':
          description: The assistant's message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMessage' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: clearChat
      tags: [assistant]
      summary: Delete the conversation
      responses:
        '204':
          description: The conversation is deleted.
        default: { $ref: '#/components/responses/Failure' }
  /chat/suggestions:
    get:
      operationId: listChatSuggestions
      tags: [assistant]
      summary: List questions that the member's records can answer
      responses:
        '200':
          description: The suggested questions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatSuggestionList' }
        default: { $ref: '#/components/responses/Failure' }
  /shares:
    get:
      operationId: listShares
      tags: [shares]
      summary: List share links, newest first
      responses:
        '200':
          description: The shares.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createShare
      tags: [shares]
      summary: Create a read-only link
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareCreation' }
      responses:
        '201':
          description: The new share.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Share' }
        default: { $ref: '#/components/responses/Failure' }
  /shares/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: revokeShare
      tags: [shares]
      summary: Revoke a link
      responses:
        '204':
          description: The link is revoked.
        default: { $ref: '#/components/responses/Failure' }
  /s/{token}:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: getSharePage
      tags: [share-page]
      summary: Show shared reports to a person without an account
      security: []
      responses:
        '200':
          description: The read-only page.
          content:
            text/html:
              schema: { type: string }
        '404': { $ref: '#/components/responses/LinkUnavailable' }
  /s/{token}/reports/{id}/pages/{pageNumber}:
    parameters:
      - $ref: '#/components/parameters/Token'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/PageNumber'
    get:
      operationId: getSharedPageImage
      tags: [share-page]
      summary: Get a page image, if the share includes originals
      security: []
      parameters:
        - name: size
          in: query
          schema: { $ref: '#/components/schemas/PageSize' }
      responses:
        '200':
          description: The upright page.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        '404': { $ref: '#/components/responses/LinkUnavailable' }
  /s/{token}/files/{key}:
    parameters:
      - $ref: '#/components/parameters/Token'
      - $ref: '#/components/parameters/Key'
    get:
      operationId: getSharedFile
      tags: [share-page]
      summary: Download a file's chosen pages, if the share includes originals
      security: []
      responses:
        '200':
          description: The PDF, JPEG or PNG.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '404': { $ref: '#/components/responses/LinkUnavailable' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    RowId: { name: rowId, in: path, required: true, schema: { type: string, format: uuid } }
    Key: { name: key, in: path, required: true, schema: { type: string } }
    Token: { name: token, in: path, required: true, schema: { type: string } }
    BiomarkerCode: { name: biomarkerCode, in: path, required: true, schema: { type: string } }
    PageNumber:
      name: pageNumber
      in: path
      required: true
      schema: { type: integer, minimum: 1 }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    LinkUnavailable:
      description: The link is unknown, expired or revoked.
      content:
        text/html:
          schema: { type: string }
  schemas:
    RequestId:
      description: Chosen by the client. A request that repeats it returns the first request's record.
      type: string
      format: uuid
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - unauthorized
        - not_found
        - conflict
        - rate_limited
        - service_unavailable
        - internal_error
        - invalid_email
        - resend_too_soon
        - email_locked
        - email_unavailable
        - code_incorrect
        - code_expired
        - identity_token_invalid
        - identity_provider_unavailable
        - invalid_date
        - file_too_large
        - unsupported_file_type
        - image_too_large
        - too_many_pages
        - invalid_page_numbers
        - password_required
        - password_incorrect
        - unknown_biomarker
        - invalid_value
        - invalid_range
    Error:
      description: The app chooses its text by `code`; `message` is for developers.
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        retryAfterSeconds: { type: integer }
        pageCount: { type: integer }
    ServiceStatus:
      type: object
      required: [status]
      properties:
        status: { type: string }
    PublicConfig:
      type: object
      required: [dataProtectionContact, disclaimerVersion, identityProviders]
      properties:
        dataProtectionContact:
          description: The email address of the data protection officer.
          type: string
        disclaimerVersion: { type: integer }
        identityProviders:
          description: The providers that this server is configured to verify.
          type: array
          items: { $ref: '#/components/schemas/IdentityProvider' }
    IdentityProvider:
      type: string
      enum: [apple, google]
    Source:
      type: object
      required: [title, publisher, url]
      properties:
        title: { type: string }
        publisher: { type: string }
        url: { type: string }
    EmailCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    EmailCodeReceipt:
      type: object
      required: [resendAfterSeconds]
      properties:
        resendAfterSeconds: { type: integer }
    EmailCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    IdentityToken:
      type: object
      required: [idToken, nonce]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8192 }
        nonce:
          description: The random value whose SHA-256 hex digest is the token's nonce claim.
          type: string
          minLength: 16
          maxLength: 256
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    SexAtBirth:
      type: string
      enum: [female, male, unspecified]
    User:
      type: object
      required:
        - id
        - email
        - dob
        - sexAtBirth
        - heightCm
        - appLock
        - acceptedDisclaimerVersion
        - disclaimerAcceptedAt
        - createdAt
      properties:
        id: { type: string, format: uuid }
        email: { type: string, nullable: true }
        dob: { type: string, format: date, nullable: true }
        sexAtBirth: { $ref: '#/components/schemas/SexAtBirth' }
        heightCm: { type: number, format: double, nullable: true }
        appLock: { type: boolean }
        acceptedDisclaimerVersion: { type: integer, nullable: true }
        disclaimerAcceptedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      description: An absent field is unchanged; null clears it.
      type: object
      properties:
        dob:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.Date]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        sexAtBirth: { $ref: '#/components/schemas/SexAtBirth' }
        heightCm:
          type: number
          format: double
          nullable: true
          minimum: 50
          maximum: 272
          x-go-type: nullable.Nullable[float64]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        appLock: { type: boolean }
        acceptedDisclaimerVersion: { type: integer, minimum: 1 }
    ReportType:
      type: string
      enum: [blood, screening, checkup, radiology, other]
    ReportStatus:
      type: string
      enum: [uploading, processing, ready, partial, failed]
    PageSize:
      type: string
      enum: [thumbnail, full]
    ReportCreation:
      type: object
      required: [type, fileCount]
      properties:
        requestId: { $ref: '#/components/schemas/RequestId' }
        type: { $ref: '#/components/schemas/ReportType' }
        title:
          description: Defaults to the name of the type.
          type: string
          maxLength: 120
        reportDate:
          description: Absent or null means the date printed on the report.
          type: string
          format: date
          nullable: true
        fileCount: { type: integer, minimum: 1, maximum: 10 }
    ReportFileUpload:
      type: object
      required: [file, fileIndex]
      properties:
        file: { type: string, format: binary }
        fileIndex: { type: integer, minimum: 0, maximum: 9 }
        password: { type: string, maxLength: 256 }
        pageNumbers:
          description: The PDF pages to keep, from 1, separated by commas.
          type: string
    ReportUpdate:
      type: object
      properties:
        title: { type: string, minLength: 1, maxLength: 120 }
        type: { $ref: '#/components/schemas/ReportType' }
        reportDate:
          description: Setting a date, even the current one, also settles `dateSuggestion`.
          type: string
          format: date
        dismissWarnings:
          description: Clears `duplicateOfReportId` and `hasBirthDateMismatch`.
          type: boolean
    ResultCounts:
      description: Each row is in exactly one count.
      type: object
      required: [inRange, outOfRange, unflagged, needsReview, notInterpreted]
      properties:
        inRange: { type: integer }
        outOfRange: { type: integer }
        unflagged:
          description: Recognised results with the flag `unknown`.
          type: integer
        needsReview: { type: integer }
        notInterpreted: { type: integer }
    Report:
      type: object
      required:
        - id
        - type
        - title
        - reportDate
        - status
        - errorCode
        - summary
        - headline
        - counts
        - fileKeys
        - pageCount
        - createdAt
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ReportType' }
        title: { type: string }
        reportDate: { type: string, format: date, nullable: true }
        status: { $ref: '#/components/schemas/ReportStatus' }
        errorCode:
          type: string
          nullable: true
          enum:
            - unreadable_document
            - unreadable_photo
            - not_a_report
            - processing_failed
            - damaged_record
        summary: { type: string, nullable: true }
        headline:
          description: At most two sentences, for Home. It names no sensitive result.
          type: string
          nullable: true
        counts: { $ref: '#/components/schemas/ResultCounts' }
        fileKeys: { type: array, items: { type: string } }
        pageCount: { type: integer }
        createdAt: { type: string, format: date-time }
    ReportList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
    ReportDetail:
      allOf:
        - $ref: '#/components/schemas/Report'
        - type: object
          required: [rows, files, pages, duplicateOfReportId, hasBirthDateMismatch, isRetakeAdvised]
          properties:
            rows: { type: array, items: { $ref: '#/components/schemas/ResultRow' } }
            files: { type: array, items: { $ref: '#/components/schemas/ReportFile' } }
            pages: { type: array, items: { $ref: '#/components/schemas/ReportPage' } }
            narrative: { $ref: '#/components/schemas/Narrative' }
            dateSuggestion: { $ref: '#/components/schemas/DateSuggestion' }
            duplicateOfReportId: { type: string, format: uuid, nullable: true }
            hasBirthDateMismatch: { type: boolean }
            isRetakeAdvised:
              description: A page's text is too small to read reliably.
              type: boolean
    ReportFile:
      type: object
      required: [key, contentType, byteCount]
      properties:
        key: { type: string }
        contentType: { type: string }
        byteCount: { type: integer }
    ReportPage:
      description: >-
        `width` and `height` give the image's aspect ratio.
      type: object
      required: [pageNumber, width, height]
      properties:
        pageNumber: { type: integer }
        width: { type: integer }
        height: { type: integer }
    DateSuggestion:
      type: object
      required: [date, reason]
      properties:
        date: { type: string, format: date }
        reason: { type: string, enum: [printed_date, day_month_swapped] }
    Narrative:
      description: The prose of a radiology or check-up report.
      type: object
      required: [impressions, followUps, terms]
      properties:
        impressions: { type: array, items: { $ref: '#/components/schemas/Passage' } }
        followUps: { type: array, items: { $ref: '#/components/schemas/Passage' } }
        terms: { type: array, items: { $ref: '#/components/schemas/GlossaryTerm' } }
    Passage:
      type: object
      required: [text, pageNumber]
      properties:
        text:
          description: Quoted verbatim.
          type: string
        pageNumber: { type: integer }
    GlossaryTerm:
      type: object
      required: [term, definition, isNegated, source]
      properties:
        term: { type: string }
        definition: { type: string }
        isNegated:
          description: The report says that this was not found.
          type: boolean
        source: { $ref: '#/components/schemas/Source' }
    Flag:
      type: string
      enum: [low, normal, high, unknown]
    RangeSource:
      type: string
      enum: [report, catalogue, none]
    ReviewReason:
      type: string
      enum:
        - uncertain_reading
        - implausible_value
        - flag_conflict
        - unusual_range
        - multiple_values
        - conflicting_duplicate
        - uncertain_unit
        - uncertain_name
    BoundingBox:
      description: In fractions of the served page image, from its top left corner.
      type: object
      required: [x, 'y', width, height]
      properties:
        x: { type: number, format: double }
        'y': { type: number, format: double }
        width: { type: number, format: double }
        height: { type: number, format: double }
    ResultRow:
      description: >-
        `value`, `unit`, `refLow` and `refHigh` are in the printed unit. `display` fields are
        formatted with the printed precision, without the unit.
      type: object
      required:
        - id
        - reportId
        - biomarkerCode
        - name
        - rawName
        - panelName
        - value
        - valueText
        - unit
        - refLow
        - refHigh
        - rangeSource
        - displayValue
        - displayUnit
        - displayRange
        - canonicalValue
        - canonicalUnit
        - flag
        - needsAttention
        - isFlaggedByLab
        - criticalNotice
        - needsReview
        - reviewReasons
        - editedByUser
        - pageNumber
      properties:
        id: { type: string, format: uuid }
        reportId: { type: string, format: uuid }
        biomarkerCode:
          description: Null for a line that is not interpreted.
          type: string
          nullable: true
        name:
          description: The catalogue's name, or `rawName`.
          type: string
        rawName: { type: string }
        panelName: { type: string, nullable: true }
        value: { type: number, format: double, nullable: true }
        valueText:
          description: A qualitative or comparator result.
          type: string
          nullable: true
        unit: { type: string }
        refLow: { type: number, format: double, nullable: true }
        refHigh: { type: number, format: double, nullable: true }
        rangeSource: { $ref: '#/components/schemas/RangeSource' }
        displayValue: { type: string }
        displayUnit: { type: string }
        displayRange: { type: string, nullable: true }
        canonicalValue: { type: number, format: double, nullable: true }
        canonicalUnit: { type: string, nullable: true }
        flag: { $ref: '#/components/schemas/Flag' }
        needsAttention:
          description: The result is adverse. A low LDL has the flag `low` and needs no attention.
          type: boolean
        isFlaggedByLab: { type: boolean }
        criticalNotice:
          description: Advice for a value far outside the range.
          type: string
          nullable: true
        needsReview: { type: boolean }
        reviewReasons: { type: array, items: { $ref: '#/components/schemas/ReviewReason' } }
        editedByUser: { type: boolean }
        pageNumber: { type: integer, nullable: true }
        boundingBox: { $ref: '#/components/schemas/BoundingBox' }
        change: { $ref: '#/components/schemas/Change' }
        explanation: { $ref: '#/components/schemas/ResultExplanation' }
    ResultRowList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ResultRow' } }
    Change:
      description: The difference from an earlier reading, in the later reading's unit.
      type: object
      required:
        - previousRowId
        - previousReportId
        - previousDate
        - previousValue
        - displayPreviousValue
        - difference
        - displayDifference
        - percent
      properties:
        previousRowId: { type: string, format: uuid }
        previousReportId: { type: string, format: uuid }
        previousDate: { type: string, format: date }
        previousValue: { type: number, format: double }
        displayPreviousValue: { type: string }
        difference: { type: number, format: double }
        displayDifference:
          description: Signed, without the unit.
          type: string
        percent: { type: number, format: double, nullable: true }
    ResultExplanation:
      type: object
      required: [measures, meaning, influences, source]
      properties:
        measures: { type: string }
        meaning:
          description: What this value means.
          type: string
        influences: { type: string }
        source: { $ref: '#/components/schemas/Source' }
    ResultRowCreation:
      description: Exactly one of `value` and `valueText` is set.
      type: object
      required: [biomarkerCode]
      properties:
        requestId: { $ref: '#/components/schemas/RequestId' }
        biomarkerCode: { type: string, maxLength: 64 }
        value: { type: number, format: double, nullable: true }
        valueDecimals:
          description: The typed precision of `value`, so that 5.40 keeps its zero.
          type: integer
          minimum: 0
          maximum: 6
        valueText: { type: string, nullable: true, maxLength: 80 }
        unit: { type: string, maxLength: 40 }
        refLow: { type: number, format: double, nullable: true }
        refHigh: { type: number, format: double, nullable: true }
    ResultRowUpdate:
      description: >-
        Any update confirms the row, and one that changes a field marks it as edited. An absent
        field is unchanged. Setting `value` clears `valueText`, and the reverse.
      type: object
      properties:
        needsReview:
          description: False confirms the row as it stands.
          type: boolean
        biomarkerCode:
          type: string
          nullable: true
          maxLength: 64
          x-go-type: nullable.Nullable[string]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        value: { type: number, format: double, nullable: true }
        valueDecimals: { type: integer, minimum: 0, maximum: 6 }
        valueText: { type: string, nullable: true, maxLength: 80 }
        unit: { type: string, maxLength: 40 }
        refLow:
          type: number
          format: double
          nullable: true
          x-go-type: nullable.Nullable[float64]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        refHigh:
          type: number
          format: double
          nullable: true
          x-go-type: nullable.Nullable[float64]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    ReportEvent:
      type: object
      required: [reportId, status]
      properties:
        reportId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ReportStatus' }
    Biomarker:
      type: object
      required:
        - code
        - name
        - aliases
        - panelCode
        - panelName
        - canonicalUnit
        - units
        - unitFactors
        - unitOffsets
        - direction
        - explanation
      properties:
        code: { type: string }
        name: { type: string }
        aliases: { type: array, items: { type: string } }
        panelCode: { type: string }
        panelName: { type: string }
        canonicalUnit: { type: string }
        units: { type: array, items: { type: string } }
        unitFactors:
          description: By unit. The canonical value is the printed value × factor + offset.
          type: object
          additionalProperties: { type: number, format: double }
        unitOffsets:
          type: object
          additionalProperties: { type: number, format: double }
        direction: { type: string, enum: [lower_better, higher_better, range] }
        explanation:
          description: What the test measures.
          type: string
    BiomarkerList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Biomarker' } }
    TrendPoint:
      type: object
      required: [rowId, date, value]
      properties:
        rowId: { type: string, format: uuid }
        date: { type: string, format: date }
        value:
          description: In the trend's unit.
          type: number
          format: double
    Trend:
      description: >-
        Values and bounds are in the latest reading's unit. `flag`, the range and `displayValue` are
        the latest reading's.
      type: object
      required:
        - biomarkerCode
        - name
        - aliases
        - panelCode
        - panelName
        - label
        - percentPerYear
        - isEarlySign
        - flag
        - needsAttention
        - latestDate
        - displayValue
        - displayUnit
        - refLow
        - refHigh
        - points
      properties:
        biomarkerCode: { type: string }
        name: { type: string }
        aliases: { type: array, items: { type: string } }
        panelCode: { type: string }
        panelName: { type: string }
        label:
          description: Null with fewer than three readings, or when all share one date.
          type: string
          nullable: true
          enum: [improving, stable, attention]
        percentPerYear: { type: number, format: double, nullable: true }
        isEarlySign:
          description: The readings span less than 180 days.
          type: boolean
        flag: { $ref: '#/components/schemas/Flag' }
        needsAttention: { type: boolean }
        latestDate:
          description: >-
            The date of `displayValue`. It follows the last point when the latest reading is a
            comparator such as ">90".
          type: string
          format: date
        displayValue: { type: string }
        displayUnit: { type: string }
        refLow: { type: number, format: double, nullable: true }
        refHigh: { type: number, format: double, nullable: true }
        latestChange: { $ref: '#/components/schemas/Change' }
        totalChange: { $ref: '#/components/schemas/Change' }
        points:
          description: Oldest first.
          type: array
          items: { $ref: '#/components/schemas/TrendPoint' }
    TrendList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Trend' } }
    TrendReading:
      description: >-
        `value` and the range are in the trend's unit; `printedQuantity` is as on the report.
      type: object
      required:
        - rowId
        - reportId
        - reportTitle
        - date
        - value
        - displayValue
        - printedQuantity
        - isConverted
        - refLow
        - refHigh
        - displayRange
        - rangeSource
        - flag
        - needsAttention
        - editedByUser
      properties:
        rowId: { type: string, format: uuid }
        reportId: { type: string, format: uuid }
        reportTitle: { type: string }
        date: { type: string, format: date }
        value: { type: number, format: double }
        displayValue: { type: string }
        printedQuantity: { type: string }
        isConverted: { type: boolean }
        refLow: { type: number, format: double, nullable: true }
        refHigh: { type: number, format: double, nullable: true }
        displayRange: { type: string, nullable: true }
        rangeSource: { $ref: '#/components/schemas/RangeSource' }
        flag: { $ref: '#/components/schemas/Flag' }
        needsAttention: { type: boolean }
        editedByUser: { type: boolean }
    ExcludedReading:
      type: object
      required: [rowId, reportId, reportTitle, date, printedQuantity, reason]
      properties:
        rowId: { type: string, format: uuid }
        reportId: { type: string, format: uuid }
        reportTitle: { type: string }
        date: { type: string, format: date, nullable: true }
        printedQuantity: { type: string }
        reason: { type: string, enum: [needs_review, unknown_unit, no_date, not_numeric] }
    TrendDetail:
      description: >-
        `trend` is absent when every reading is excluded.
      type: object
      required: [name, sentence, readings, excludedReadings, explanation]
      properties:
        name: { type: string }
        trend: { $ref: '#/components/schemas/Trend' }
        sentence:
          description: The trend in one sentence.
          type: string
        readings:
          description: Oldest first.
          type: array
          items: { $ref: '#/components/schemas/TrendReading' }
        excludedReadings: { type: array, items: { $ref: '#/components/schemas/ExcludedReading' } }
        explanation: { $ref: '#/components/schemas/ResultExplanation' }
    SparkKind:
      type: string
      enum: [strength, attention, trend, pattern]
    Spark:
      type: object
      required: [id, kind, title, body, evidence, evidenceDate, question, dismissed, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SparkKind' }
        title: { type: string }
        body: { type: string }
        evidence:
          description: Data citations.
          type: array
          items: { $ref: '#/components/schemas/Citation' }
        evidenceDate:
          description: The date of the latest evidence.
          type: string
          format: date
        chart: { $ref: '#/components/schemas/SeriesChart' }
        comparison: { $ref: '#/components/schemas/GroupComparison' }
        source: { $ref: '#/components/schemas/Source' }
        question:
          description: A question about this Spark that the assistant answers.
          type: string
        dismissed: { type: boolean }
        createdAt: { type: string, format: date-time }
    SparkList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Spark' } }
    SparkUpdate:
      type: object
      required: [dismissed]
      properties:
        dismissed: { type: boolean }
    SeriesChart:
      description: A biomarker's or a metric's values over time, oldest first.
      type: object
      required: [name, displayUnit, refLow, refHigh, points]
      properties:
        biomarkerCode: { type: string }
        metric: { $ref: '#/components/schemas/Metric' }
        name: { type: string }
        displayUnit: { type: string }
        refLow: { type: number, format: double, nullable: true }
        refHigh: { type: number, format: double, nullable: true }
        points: { type: array, items: { $ref: '#/components/schemas/SeriesPoint' } }
    SeriesPoint:
      type: object
      required: [date, value, displayValue]
      properties:
        date: { type: string, format: date }
        value: { type: number, format: double }
        displayValue: { type: string }
    GroupComparison:
      type: object
      required: [metric, name, displayUnit, groups]
      properties:
        metric: { $ref: '#/components/schemas/Metric' }
        name: { type: string }
        displayUnit: { type: string }
        groups: { type: array, items: { $ref: '#/components/schemas/ComparisonGroup' } }
    ComparisonGroup:
      type: object
      required: [label, average, displayAverage, dayCount]
      properties:
        label: { type: string }
        average: { type: number, format: double }
        displayAverage: { type: string }
        dayCount: { type: integer }
    Relation:
      type: string
      enum: [parent, sibling, grandparent, child, other]
    FamilyMember:
      type: object
      required: [id, relation, condition, onsetAge]
      properties:
        id: { type: string, format: uuid }
        relation: { $ref: '#/components/schemas/Relation' }
        condition: { type: string }
        onsetAge: { type: integer, nullable: true }
    FamilyMemberList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FamilyMember' } }
    FamilyMemberCreation:
      type: object
      required: [relation, condition]
      properties:
        requestId: { $ref: '#/components/schemas/RequestId' }
        relation: { $ref: '#/components/schemas/Relation' }
        condition: { type: string, minLength: 1, maxLength: 120 }
        onsetAge: { type: integer, nullable: true, minimum: 0, maximum: 120 }
    FamilyMemberUpdate:
      type: object
      properties:
        relation: { $ref: '#/components/schemas/Relation' }
        condition: { type: string, minLength: 1, maxLength: 120 }
        onsetAge:
          type: integer
          nullable: true
          minimum: 0
          maximum: 120
          x-go-type: nullable.Nullable[int]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    FamilyCondition:
      type: object
      required: [name, aliases]
      properties:
        name: { type: string }
        aliases: { type: array, items: { type: string } }
    FamilyConditionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FamilyCondition' } }
    Provider:
      type: string
      enum: [oura, whoop, fitbit, apple_health, google_health]
    ConnectionStatus:
      type: string
      enum: [connected, expired, error, disconnected]
    Metric:
      type: string
      enum: [sleep_minutes, sleep_onset_time, resting_hr, steps, active_minutes, hrv_ms]
    HrvMethod:
      type: string
      enum: [sdnn, rmssd]
    Connection:
      type: object
      required: [id, provider, status, lastSyncAt, availableMetrics]
      properties:
        id: { type: string, format: uuid }
        provider: { $ref: '#/components/schemas/Provider' }
        status: { $ref: '#/components/schemas/ConnectionStatus' }
        lastSyncAt:
          description: Null until the first sync after connecting.
          type: string
          format: date-time
          nullable: true
        availableMetrics:
          description: The metrics for which this provider has stored values.
          type: array
          items: { $ref: '#/components/schemas/Metric' }
    ConnectionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Connection' } }
    ConnectionCreation:
      type: object
      required: [provider]
      properties:
        provider: { $ref: '#/components/schemas/Provider' }
    ConnectionUpdate:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/ConnectionStatus' }
    DailyMetric:
      type: object
      required: [date, provider, metric, value]
      properties:
        date:
          description: The local day. Sleep belongs to the wake date.
          type: string
          format: date
        provider: { $ref: '#/components/schemas/Provider' }
        metric: { $ref: '#/components/schemas/Metric' }
        value:
          description: Sleep onset is in local minutes after noon, so 22:30 is 630.
          type: number
          format: double
        hrvMethod: { $ref: '#/components/schemas/HrvMethod' }
    DailyMetricList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DailyMetric' } }
    MetricSync:
      description: >-
        Sets `lastSyncAt` for each item's provider, and for `provider`, which records a sync that
        found nothing.
      type: object
      required: [items]
      properties:
        provider: { $ref: '#/components/schemas/Provider' }
        items: { type: array, items: { $ref: '#/components/schemas/DailyMetric' }, maxItems: 5000 }
    MetricSyncResult:
      type: object
      required: [storedCount, skippedCount]
      properties:
        storedCount: { type: integer }
        skippedCount: { type: integer }
    MetricAverage:
      type: object
      required: [metric, name, windowDays, dayCount, average, displayAverage, displayUnit]
      properties:
        metric: { $ref: '#/components/schemas/Metric' }
        name: { type: string }
        windowDays: { type: integer }
        dayCount:
          description: The days in the window that have a value.
          type: integer
        average: { type: number, format: double }
        displayAverage: { type: string }
        displayUnit: { type: string }
    MetricAverageList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MetricAverage' } }
    MetricSeries:
      type: object
      required: [metric, name, provider, displayUnit, description, source, points, averages]
      properties:
        metric: { $ref: '#/components/schemas/Metric' }
        name: { type: string }
        provider: { $ref: '#/components/schemas/Provider' }
        displayUnit:
          description: Empty when display values carry their own unit, as a duration or a time does.
          type: string
        description: { type: string }
        source: { $ref: '#/components/schemas/Source' }
        points:
          description: Oldest first. A day without a value has no point.
          type: array
          items: { $ref: '#/components/schemas/SeriesPoint' }
        averages:
          description: For each of the 7, 30 and 90-day windows that has a value.
          type: array
          items: { $ref: '#/components/schemas/MetricAverage' }
    MetricOverview:
      type: object
      required: [endDate, items, recordedDayCount, requiredDayCount]
      properties:
        endDate:
          description: The last day of every window.
          type: string
          format: date
        items: { type: array, items: { $ref: '#/components/schemas/MetricSeries' } }
        recordedDayCount: { type: integer }
        requiredDayCount:
          description: The days of data that patterns need.
          type: integer
    Citation:
      type: object
      required: [kind, ref, label]
      properties:
        kind: { type: string, enum: [data, science] }
        ref:
          description: >-
            One of `row:<id>`, `report:<id>`, `metric:<metric>` and `family:<id>`, or a source's
            URL.
          type: string
        label: { type: string }
        printedQuantity:
          description: The value and unit of a row that a Spark cites, unless its test is sensitive.
          type: string
        reportId:
          description: The report of a cited row.
          type: string
          format: uuid
        state:
          description: Present when the cited record changed after the answer.
          type: string
          enum: [edited, deleted]
    PhoneContact:
      type: object
      required: [label, number]
      properties:
        label: { type: string }
        number: { type: string }
    ChatQuestion:
      type: object
      required: [text]
      properties:
        requestId: { $ref: '#/components/schemas/RequestId' }
        text: { type: string, minLength: 1, maxLength: 4000 }
    ChatMessage:
      type: object
      required: [id, role, text, citations, suggestions, phoneContacts, createdAt]
      properties:
        id: { type: string, format: uuid }
        role: { type: string, enum: [user, assistant] }
        kind:
          description: Present on the assistant's messages.
          type: string
          enum: [answer, unanswered, urgent_care, clinician_referral]
        text: { type: string }
        citations: { type: array, items: { $ref: '#/components/schemas/Citation' } }
        suggestions: { type: array, items: { type: string } }
        phoneContacts: { type: array, items: { $ref: '#/components/schemas/PhoneContact' } }
        chart: { $ref: '#/components/schemas/SeriesChart' }
        createdAt: { type: string, format: date-time }
    ChatMessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
        nextCursor:
          description: Null when there are no earlier messages.
          type: string
          format: uuid
          nullable: true
    ChatSuggestionList:
      type: object
      required: [items, hasRecords]
      properties:
        items: { type: array, items: { type: string } }
        hasRecords:
          description: When false, `items` are examples of what a first report makes possible.
          type: boolean
    ShareCreation:
      type: object
      required: [reportIds, expiresInDays]
      properties:
        requestId: { $ref: '#/components/schemas/RequestId' }
        reportIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 50 }
        expiresInDays: { type: integer, enum: [1, 7, 30] }
        includeOriginals: { type: boolean }
    Share:
      type: object
      required:
        - id
        - url
        - status
        - reportIds
        - includeOriginals
        - revoked
        - expiresAt
        - lastOpenedAt
        - createdAt
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        status: { type: string, enum: [active, expired, revoked] }
        reportIds:
          description: Without reports that were deleted since.
          type: array
          items: { type: string, format: uuid }
        includeOriginals: { type: boolean }
        revoked: { type: boolean }
        expiresAt: { type: string, format: date-time }
        lastOpenedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    ShareList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Share' } }
