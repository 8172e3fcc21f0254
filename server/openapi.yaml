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
paths: {}
