paths:
  /funds:
    get:
      summary: Lists every fund with its latest price, and the schemes
      responses:
        '200':
          description: The funds, sorted by scheme and English name
          content:
            application/json:
              schema:
                type: object
                required: [items, schemes]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Fund' } }
                  schemes: { type: array, items: { $ref: '#/schemas/Scheme' } }
        '304': { $ref: '#/responses/NotModified' }
        default: { $ref: './common.yaml#/responses/Error' }

  /funds/{id}:
    get:
      summary: Gets a fund with its objective, performance, factsheet editions and key facts
      parameters:
        - $ref: '#/parameters/FundId'
      responses:
        '200':
          description: The fund
          content:
            application/json:
              schema: { $ref: '#/schemas/FundDetail' }
        '304': { $ref: '#/responses/NotModified' }
        default: { $ref: './common.yaml#/responses/Error' }

  /funds/{id}/prices:
    get:
      summary: Lists a fund's published prices
      parameters:
        - $ref: '#/parameters/FundId'
        - name: range
          in: query
          required: true
          description: The period, which ends on the fund's latest price date
          schema: { type: string, enum: [1M, 6M, 1Y, 5Y, Max] }
      responses:
        '200':
          description: Every price of the range, sorted by date, ascending
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/FundPrice' } }
        '304': { $ref: '#/responses/NotModified' }
        default: { $ref: './common.yaml#/responses/Error' }

parameters:
  FundId: { name: id, in: path, required: true, schema: { $ref: './common.yaml#/schemas/Identifier' } }

responses:
  NotModified:
    description: If-None-Match equals the current ETag

schemas:
  Scheme:
    type: object
    required: [id, name_en, name_zh]
    properties:
      id: { $ref: './common.yaml#/schemas/Identifier' }
      name_en: { type: string }
      name_zh: { type: string, nullable: true }

  Fund:
    type: object
    required:
      - id
      - schemeId
      - name_en
      - name_zh
      - riskClass
      - fundType
      - currency
      - nav
      - navDate
      - dailyChangePercent
      - factsheetUrl
      - factsheetDate
      - latestFactsheets
    properties:
      id: { $ref: './common.yaml#/schemas/Identifier' }
      schemeId: { $ref: './common.yaml#/schemas/Identifier' }
      name_en: { type: string }
      name_zh: { type: string, nullable: true }
      riskClass: { type: integer, nullable: true, minimum: 1, maximum: 7, description: Null if not yet rated }
      fundType:
        type: string
        nullable: true
        enum: [equity, bond, mixedAssets, guaranteed, moneyMarket, mpfConservative, null]
      currency: { type: string, enum: [HKD] }
      nav: { type: string, nullable: true, pattern: '^\d+\.\d{4}$', description: The latest price }
      navDate: { $ref: './common.yaml#/schemas/NullableDate' }
      dailyChangePercent: { $ref: './common.yaml#/schemas/NullablePercent' }
      factsheetUrl:
        description: Opens the first of latestFactsheets at the fund's page
        type: string
        nullable: true
        format: uri
      factsheetDate: { $ref: './common.yaml#/schemas/NullableDate' }
      latestFactsheets:
        description: The newest edition in each language that it has, English first
        type: array
        maxItems: 2
        items: { $ref: '#/schemas/Factsheet' }

  FundDetail:
    allOf:
      - $ref: '#/schemas/Fund'
      - type: object
        required:
          [objective_en, objective_zh, launchDate, calendarYearReturns, trailingReturns, factsheets, keyFacts]
        properties:
          objective_en: { type: string, nullable: true }
          objective_zh: { type: string, nullable: true }
          launchDate: { $ref: './common.yaml#/schemas/NullableDate' }
          calendarYearReturns:
            description: Every complete year, ascending
            type: array
            items: { $ref: '#/schemas/CalendarYearReturn' }
          trailingReturns:
            description: A period that starts before launchDate, the first price date, is omitted
            type: array
            maxItems: 6
            items: { $ref: '#/schemas/TrailingReturn' }
          factsheets:
            description: Every edition in each language that it has, newest first and English first
            type: array
            items: { $ref: '#/schemas/Factsheet' }
          keyFacts: { $ref: '#/schemas/KeyFacts' }

  Factsheet:
    type: object
    required: [date, language, documentUrl, pageNumber, byteCount, isSchemeWide]
    properties:
      date: { $ref: './common.yaml#/schemas/Date' }
      language: { $ref: './common.yaml#/schemas/Language' }
      documentUrl:
        description: The PDF, under its content hash. It needs no token, never changes and supports Range
        type: string
        format: uri
      pageNumber: { type: integer, nullable: true, minimum: 1, description: The fund's page in the PDF }
      byteCount: { type: integer }
      isSchemeWide: { type: boolean, description: True if other funds have the same PDF }

  KeyFacts:
    description: The figures of the newest edition, or null for a fund without a factsheet
    type: object
    nullable: true
    required: [date, expenseRatio, fundSize, assetAllocation, topHoldings]
    properties:
      date: { $ref: './common.yaml#/schemas/Date' }
      expenseRatio: { type: string, nullable: true, pattern: '^\d+(\.\d{1,5})?$', description: In percent }
      fundSize: { type: string, nullable: true, pattern: '^\d+\.\d{2}$', description: Hong Kong dollars }
      assetAllocation: { type: array, description: Largest first, items: { $ref: '#/schemas/FundAsset' } }
      topHoldings:
        description: Largest first
        type: array
        maxItems: 10
        items: { $ref: '#/schemas/FundAsset' }

  FundAsset:
    type: object
    required: [name_en, name_zh, percent]
    properties:
      name_en: { type: string }
      name_zh: { type: string, nullable: true }
      percent: { $ref: './common.yaml#/schemas/Percent' }

  CalendarYearReturn:
    type: object
    required: [year, rateOfReturn]
    properties:
      year: { type: integer }
      rateOfReturn: { $ref: './common.yaml#/schemas/Percent' }

  TrailingReturn:
    type: object
    required: [period, startDate, endDate, rateOfReturn, annualised]
    properties:
      period: { type: string, enum: [1M, 6M, YTD, 1Y, 5Y, Max] }
      startDate: { $ref: './common.yaml#/schemas/Date' }
      endDate: { $ref: './common.yaml#/schemas/Date' }
      rateOfReturn: { $ref: './common.yaml#/schemas/Percent' }
      annualised: { type: boolean, description: True for a period of one year or more }

  FundPrice:
    type: object
    required: [date, nav]
    properties:
      date: { $ref: './common.yaml#/schemas/Date' }
      nav: { $ref: './common.yaml#/schemas/Price' }
