openapi: 3.0.3
info:
  title: Rhumb address server
  version: 1.0.0
  description: Address data © OpenStreetMap contributors (ODbL) and GeoNames (CC BY
    4.0).
paths:
  /address:
    get:
      operationId: getAddress
      description: Return the address nearest to a coordinate.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: WGS 84 latitude.
        required: true
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        description: WGS 84 longitude.
        required: true
      tags:
      - address
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Address'
          description: An address, street or locality is in range.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoordinateError'
          description: A parameter is missing or invalid.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Nothing is in range.
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the next request is allowed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The client exceeded the rate limit.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database is unreachable or timed out.
  /health:
    get:
      operationId: getHealth
      description: Check that the address table can be read.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: The database responds.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database is unreachable or timed out.
components:
  schemas:
    Address:
      type: object
      properties:
        text:
          type: string
          description: One line for display. It starts with "≈" for a nearby street
            or locality.
      required:
      - text
    CoordinateError:
      type: object
      properties:
        lat:
          type: array
          items:
            type: string
        lon:
          type: array
          items:
            type: string
    Error:
      type: object
      properties:
        detail:
          type: string
      required:
      - detail
    Health:
      type: object
      properties:
        status:
          type: string
          description: Always "ok".
      required:
      - status
