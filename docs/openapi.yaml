openapi: 3.1.0
info:
  title: Vestochka portal API
  version: '1'
  description: >-
    The calls from the app to the portal's voice module. portal-api.md has the QR payload and the
    rules that hold for every call.
servers:
  - url: '{portalUrl}'
    variables:
      portalUrl:
        description: The `portalUrl` of the QR payload, without a trailing slash.
        default: https://portal.example.ru/voice
security:
  - pairingToken: []

paths:
  /api/v1/pairing:
    post:
      operationId: createPairing
      summary: Exchange the code from a QR payload for a token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code]
              properties:
                code: {type: string}
      responses:
        '200':
          description: The phone is paired.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Pairing'}
        '400': {$ref: '#/components/responses/InvalidCode'}
        '410': {$ref: '#/components/responses/ExpiredCode'}
        '422': {$ref: '#/components/responses/CloudEdition'}
        '429': {$ref: '#/components/responses/RateLimited'}
        '502': {$ref: '#/components/responses/PortalUnavailable'}
    delete:
      operationId: deletePairing
      summary: Revoke the calling phone's token
      responses:
        '204':
          description: The token no longer works.
        '401': {$ref: '#/components/responses/InvalidToken'}
        '403': {$ref: '#/components/responses/UserDeactivated'}
        '429': {$ref: '#/components/responses/RateLimited'}
        '502': {$ref: '#/components/responses/PortalUnavailable'}

  /api/v1/colleagues:
    get:
      operationId: listColleagues
      summary: Download the whole directory
      responses:
        '200':
          description: Every employee who has a first or a last name, the caller included.
          content:
            application/json:
              schema:
                type: object
                required: [colleagues]
                properties:
                  colleagues:
                    type: array
                    items: {$ref: '#/components/schemas/Colleague'}
        '401': {$ref: '#/components/responses/InvalidToken'}
        '403': {$ref: '#/components/responses/UserDeactivated'}
        '429': {$ref: '#/components/responses/RateLimited'}
        '502': {$ref: '#/components/responses/PortalUnavailable'}

  /api/v1/messages:
    post:
      operationId: sendMessage
      summary: Post a message to a colleague's private chat, in the caller's name
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Message'}
      responses:
        '200':
          description: The portal accepted the message, in this call or an earlier one.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Receipt'}
        '400': {$ref: '#/components/responses/InvalidRequest'}
        '401': {$ref: '#/components/responses/InvalidToken'}
        '403': {$ref: '#/components/responses/UserDeactivated'}
        '409': {$ref: '#/components/responses/DeliveryUnknown'}
        '422': {$ref: '#/components/responses/RecipientUnavailable'}
        '429': {$ref: '#/components/responses/RateLimited'}
        '502': {$ref: '#/components/responses/PortalUnavailable'}

components:
  securitySchemes:
    pairingToken: {type: http, scheme: bearer}

  schemas:
    QrPayload:
      type: object
      required: [type, version, portalUrl, code]
      properties:
        type: {const: vestochka-pairing}
        version: {const: 1}
        portalUrl: {type: string, format: uri}
        code: {type: string, minLength: 22}
    Pairing:
      type: object
      required: [token, userId, userName]
      properties:
        token: {type: string, minLength: 22}
        userId: {type: string, minLength: 1}
        userName: {type: string, minLength: 1}
    Colleague:
      type: object
      required: [id, firstName, lastName, middleName, department, position, active]
      properties:
        id: {type: string, minLength: 1}
        firstName: {type: string}
        lastName: {type: string}
        middleName: {type: [string, 'null']}
        department: {type: [string, 'null']}
        position: {type: [string, 'null']}
        active: {type: boolean, description: False for a dismissed employee.}
    Message:
      type: object
      required: [localId, recipientId, body]
      properties:
        localId:
          type: string
          format: uuid
          description: The idempotency key. A repeat has the same `recipientId` and `body`.
        recipientId: {type: string, minLength: 1, maxLength: 255}
        body:
          type: string
          description: From 1 to 1000 Unicode code points, once outer white space is removed.
    Receipt:
      type: object
      required: [messageId, sentAt]
      properties:
        messageId: {type: string, minLength: 1, description: Assigned by the voice module.}
        sentAt: {type: string, format: date-time}
    Error:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [code, message]
          properties:
            code: {type: string}
            message: {type: string, pattern: '[А-Яа-я]', description: Russian text for the user.}

  responses:
    InvalidCode:
      description: >-
        The code is missing, unknown or already used (`invalid_code`), or the request body is not
        JSON (`invalid_request`).
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: {error: {properties: {code: {enum: [invalid_code, invalid_request]}}}}
    InvalidRequest:
      description: The request body is malformed or too large.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: {error: {properties: {code: {const: invalid_request}}}}
    InvalidToken:
      description: The token is unknown or revoked, or the portal rejects the employee's credential.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: {error: {properties: {code: {const: invalid_token}}}}
    UserDeactivated:
      description: The user is no longer an employee.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: {error: {properties: {code: {const: user_deactivated}}}}
    DeliveryUnknown:
      description: The message may be in the chat. Repeating the call is safe.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: {error: {properties: {code: {const: delivery_unknown}}}}
    ExpiredCode:
      description: The code is over five minutes old, or a newer one has replaced it.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: {error: {properties: {code: {const: expired_code}}}}
    CloudEdition:
      description: The portal is not self-hosted.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: {error: {properties: {code: {const: cloud_edition}}}}
    RecipientUnavailable:
      description: The recipient does not exist, is dismissed or cannot be written to.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: {error: {properties: {code: {const: recipient_unavailable}}}}
    RateLimited:
      description: The voice module or the portal received too many requests.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: {error: {properties: {code: {const: rate_limited}}}}
    PortalUnavailable:
      description: The portal or the database failed. The pairing is still valid.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: {error: {properties: {code: {const: portal_unavailable}}}}
