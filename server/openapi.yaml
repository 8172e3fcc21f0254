openapi: 3.0.3
info:
  title: Banyan MPF API
  version: 1.0.0
  description: >-
    Amounts, units, prices and percentages are decimal strings. Calendar dates are YYYY-MM-DD in Hong Kong.
    An error's reason follows Accept-Language. Another member's resource is a 404.
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer }
    deviceToken: { type: apiKey, in: header, name: X-Device-Token }
paths:
  /health:
    $ref: './openapi/common.yaml#/paths/~1health'

  /auth/authorize:
    $ref: './openapi/hostedPages.yaml#/paths/~1auth~1authorize'
  /auth/verify:
    $ref: './openapi/hostedPages.yaml#/paths/~1auth~1verify'
  /auth/reset:
    $ref: './openapi/hostedPages.yaml#/paths/~1auth~1reset'
  /auth/link-sent:
    $ref: './openapi/hostedPages.yaml#/paths/~1auth~1link-sent'
  /auth/password:
    $ref: './openapi/hostedPages.yaml#/paths/~1auth~1password'
  /auth/password-saved:
    $ref: './openapi/hostedPages.yaml#/paths/~1auth~1password-saved'

  /auth/session:
    $ref: './openapi/auth.yaml#/paths/~1auth~1session'
  /auth/refresh:
    $ref: './openapi/auth.yaml#/paths/~1auth~1refresh'
  /auth/logout:
    $ref: './openapi/auth.yaml#/paths/~1auth~1logout'
  /auth/otp:
    $ref: './openapi/auth.yaml#/paths/~1auth~1otp'
  /auth/biometric-credential:
    $ref: './openapi/auth.yaml#/paths/~1auth~1biometric-credential'

  /account:
    $ref: './openapi/accounts.yaml#/paths/~1account'
  /account/history:
    $ref: './openapi/accounts.yaml#/paths/~1account~1history'
  /account/transactions:
    $ref: './openapi/accounts.yaml#/paths/~1account~1transactions'

  /funds:
    $ref: './openapi/funds.yaml#/paths/~1funds'
  /funds/{id}:
    $ref: './openapi/funds.yaml#/paths/~1funds~1%7Bid%7D'
  /funds/{id}/prices:
    $ref: './openapi/funds.yaml#/paths/~1funds~1%7Bid%7D~1prices'

  /documents/{name}:
    $ref: './openapi/documents.yaml#/paths/~1documents~1%7Bname%7D'

  /seminars:
    $ref: './openapi/seminars.yaml#/paths/~1seminars'
  /seminars/{id}:
    $ref: './openapi/seminars.yaml#/paths/~1seminars~1%7Bid%7D'
  /seminars/{id}/registration:
    $ref: './openapi/seminars.yaml#/paths/~1seminars~1%7Bid%7D~1registration'
  /seminars/{id}/waitlist:
    $ref: './openapi/seminars.yaml#/paths/~1seminars~1%7Bid%7D~1waitlist'
  /seminar-registrations:
    $ref: './openapi/seminars.yaml#/paths/~1seminar-registrations'

  /switches:
    $ref: './openapi/switches.yaml#/paths/~1switches'
  /switches/preview:
    $ref: './openapi/switches.yaml#/paths/~1switches~1preview'
  /switches/{ref}:
    $ref: './openapi/switches.yaml#/paths/~1switches~1%7Bref%7D'
  /switches/{ref}/cancel:
    $ref: './openapi/switches.yaml#/paths/~1switches~1%7Bref%7D~1cancel'

  /news:
    $ref: './openapi/news.yaml#/paths/~1news'
  /news/{id}:
    $ref: './openapi/news.yaml#/paths/~1news~1%7Bid%7D'

  /devices:
    $ref: './openapi/notifications.yaml#/paths/~1devices'
  /devices/member:
    $ref: './openapi/notifications.yaml#/paths/~1devices~1member'
  /devices/messages:
    $ref: './openapi/notifications.yaml#/paths/~1devices~1messages'
  /devices/messages/acknowledgements:
    $ref: './openapi/notifications.yaml#/paths/~1devices~1messages~1acknowledgements'

  /alerts:
    $ref: './openapi/alerts.yaml#/paths/~1alerts'
  /alerts/{id}:
    $ref: './openapi/alerts.yaml#/paths/~1alerts~1%7Bid%7D'
