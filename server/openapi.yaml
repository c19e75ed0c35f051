openapi: 3.0.3
info:
  title: Codetrail API
  version: 1.0.0
paths:
  /academies:
    post:
      operationId: create_academy
      tags:
      - academies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcademyInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Academy'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/code/request:
    post:
      operationId: request_email_code
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/code/verify:
    post:
      operationId: verify_email_code
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeVerification'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/session:
    delete:
      operationId: delete_session
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: get_health
      description: Respond without accessing any dependency. The app probes this route
        for connectivity.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: get_account
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Academy:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        timezone:
          type: string
          readOnly: true
        late_grace_min:
          type: integer
          readOnly: true
        phone_number:
          type: string
          readOnly: true
      required:
      - id
      - late_grace_min
      - name
      - phone_number
      - timezone
    AcademyInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        timezone:
          type: string
        admin_name:
          type: string
          maxLength: 100
      required:
      - admin_name
      - name
      - timezone
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        display_name:
          type: string
        role:
          enum:
          - parent
          - teacher
          - admin
          - null
          type: string
          x-spec-enum-id: b94df973fa0e67fc
          nullable: true
        academy:
          allOf:
          - $ref: '#/components/schemas/Academy'
          nullable: true
        children:
          type: array
          items:
            $ref: '#/components/schemas/Child'
        server_time:
          type: string
          format: date-time
          description: Has the academy's current UTC offset.
      required:
      - academy
      - children
      - display_name
      - email
      - id
      - role
      - server_time
    Child:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        age:
          type: integer
        consent_status:
          enum:
          - pending
          - active
          - withdrawn
          type: string
          x-spec-enum-id: 60cf0f6471307178
      required:
      - age
      - consent_status
      - id
      - name
    EmailCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    EmailCodeVerification:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          maxLength: 32
      required:
      - code
      - email
    Session:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          description: Message by dotted field path, such as `entries.0.score`.
          additionalProperties:
            type: string
      required:
      - code
      - message
      - fields
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: Error
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
