paths:
  /account:
    get:
      summary: Returns the member's balances, returns, holdings and directions, pooled and per account
      security: [{ accessToken: [] }]
      responses:
        '200':
          description: The figures that docs/calculations.md defines
          content:
            application/json:
              schema: { $ref: '#/schemas/AccountOverview' }
        default: { $ref: './common.yaml#/responses/Error' }

  /account/history:
    get:
      summary: Returns the balance and net contributions over a period
      security: [{ accessToken: [] }]
      parameters:
        - { name: period, in: query, schema: { type: string, enum: [YTD, 1Y, 3Y, 5Y, Max], default: Max } }
        - name: accountNo
          in: query
          description: One of the member's accounts; by default all of them
          allowReserved: true
          schema: { type: string, minLength: 1, maxLength: 64 }
      responses:
        '200':
          description: >-
            Evenly spaced points from the period's startDate to its endDate, or none where the period starts
            before the first transaction
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, maxItems: 130, items: { $ref: '#/schemas/HistoryPoint' } }
        default: { $ref: './common.yaml#/responses/Error' }

  /account/transactions:
    get:
      summary: Lists transactions, newest first, grouped by account, dealing date, kind and payroll month
      security: [{ accessToken: [] }]
      parameters:
        - name: accountNo
          in: query
          description: One of the member's accounts; by default all of them
          allowReserved: true
          schema: { type: string, minLength: 1, maxLength: 64 }
        - name: kind
          in: query
          description: Comma-separated kinds
          style: form
          explode: false
          allowReserved: true
          schema: { type: array, maxItems: 9, items: { $ref: '#/schemas/TransactionKind' } }
        - {
            name: startDate,
            in: query,
            description: Inclusive,
            schema: { $ref: './common.yaml#/schemas/Date' },
          }
        - {
            name: endDate,
            in: query,
            description: Inclusive,
            schema: { $ref: './common.yaml#/schemas/Date' },
          }
        - name: cursor
          in: query
          description: The nextCursor of the previous page
          schema: { type: string, minLength: 1, maxLength: 512 }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 30 } }
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, maxItems: 500, items: { $ref: '#/schemas/TransactionGroup' } }
                  nextCursor: { type: string, nullable: true, maxLength: 512 }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  AccountOverview:
    type: object
    required:
      [
        member,
        asOf,
        valuationDate,
        totalBalance,
        vestedBalance,
        returns,
        sourceBalances,
        holdings,
        latestContribution,
        accounts,
      ]
    properties:
      member:
        type: object
        required: [id, name_en, name_zh]
        properties:
          id: { $ref: './common.yaml#/schemas/Identifier' }
          name_en: { type: string }
          name_zh: { type: string, nullable: true }
      asOf: { type: string, format: date-time, description: The time of the response }
      valuationDate: { $ref: './common.yaml#/schemas/NullableDate' }
      totalBalance: { $ref: './common.yaml#/schemas/Amount' }
      vestedBalance: { $ref: './common.yaml#/schemas/Amount' }
      returns: { $ref: '#/schemas/PeriodReturns' }
      sourceBalances: { $ref: '#/schemas/SourceBalances' }
      holdings: { $ref: '#/schemas/Holdings' }
      latestContribution: { $ref: '#/schemas/LatestContribution' }
      accounts: { type: array, description: Ordered by accountNo, items: { $ref: '#/schemas/MemberAccount' } }

  MemberAccount:
    type: object
    required:
      [
        accountNo,
        schemeId,
        type,
        employerName,
        status,
        balance,
        vestedBalance,
        vestingPercent,
        asOf,
        rateOfReturn,
        rorPeriodStart,
        rorPeriodEnd,
        returns,
        sourceBalances,
        holdings,
        latestContribution,
        directionStrategy,
        directionEffectiveDate,
        direction,
      ]
    properties:
      accountNo: { $ref: './common.yaml#/schemas/Identifier' }
      schemeId: { $ref: './common.yaml#/schemas/Identifier' }
      type: { type: string, enum: [contribution, personal, tvc] }
      employerName: { type: string, nullable: true }
      status:
        type: string
        enum: [active, new, closed]
        description: A new account has no transactions. A closed one has transactions and holds no units.
      balance: { $ref: './common.yaml#/schemas/Amount' }
      vestedBalance: { $ref: './common.yaml#/schemas/Amount' }
      vestingPercent: { $ref: './common.yaml#/schemas/Percent' }
      asOf: { type: string, format: date-time }
      rateOfReturn: { $ref: './common.yaml#/schemas/NullablePercent' }
      rorPeriodStart: { $ref: './common.yaml#/schemas/NullableDate' }
      rorPeriodEnd: { $ref: './common.yaml#/schemas/NullableDate' }
      returns: { $ref: '#/schemas/PeriodReturns' }
      sourceBalances: { $ref: '#/schemas/SourceBalances' }
      holdings: { $ref: '#/schemas/Holdings' }
      latestContribution: { $ref: '#/schemas/LatestContribution' }
      directionStrategy: { type: string, nullable: true, enum: [custom, dis, null] }
      directionEffectiveDate: { $ref: './common.yaml#/schemas/NullableDate' }
      direction:
        type: array
        description: Largest percentage first; empty where no direction applies yet
        items:
          type: object
          required: [fundId, percent]
          properties:
            fundId: { $ref: './common.yaml#/schemas/Identifier' }
            percent: { type: string, pattern: '^\d{1,3}(\.\d)?$', example: '66.7' }

  PeriodReturns:
    type: array
    description: Shortest first. A period that starts before the first transaction is omitted.
    maxItems: 5
    items:
      type: object
      required:
        [
          period,
          startDate,
          endDate,
          openingValue,
          inflows,
          outflows,
          gain,
          closingValue,
          rateOfReturn,
          annualised,
          unavailableReason,
        ]
      properties:
        period: { type: string, enum: [YTD, 1Y, 3Y, 5Y, Max] }
        startDate: { $ref: './common.yaml#/schemas/Date' }
        endDate: { $ref: './common.yaml#/schemas/Date' }
        openingValue: { $ref: './common.yaml#/schemas/Amount' }
        inflows: { $ref: './common.yaml#/schemas/Amount' }
        outflows: { $ref: './common.yaml#/schemas/Amount' }
        gain: { $ref: './common.yaml#/schemas/Amount' }
        closingValue: { $ref: './common.yaml#/schemas/Amount' }
        rateOfReturn: { $ref: './common.yaml#/schemas/NullablePercent' }
        annualised: { type: boolean }
        unavailableReason:
          type: string
          nullable: true
          enum: [zeroDayCount, noMoneyInvested, noSolution, null]

  SourceBalances:
    type: array
    description: The contribution sources that hold units
    maxItems: 6
    items:
      type: object
      required: [contributionSource, balance]
      properties:
        contributionSource: { $ref: '#/schemas/ContributionSource' }
        balance: { $ref: './common.yaml#/schemas/Amount' }

  Holdings:
    type: array
    description: Largest value first
    items:
      type: object
      required: [fundId, units, nav, navDate, value, percent, gain]
      properties:
        fundId: { $ref: './common.yaml#/schemas/Identifier' }
        units: { $ref: './common.yaml#/schemas/Units' }
        nav: { $ref: './common.yaml#/schemas/Price' }
        navDate: { $ref: './common.yaml#/schemas/Date' }
        value: { $ref: './common.yaml#/schemas/Amount' }
        percent: { $ref: './common.yaml#/schemas/Percent' }
        gain: { $ref: './common.yaml#/schemas/Amount' }

  LatestContribution:
    type: object
    nullable: true
    required: [accountNo, date, contributionPeriod, amount]
    properties:
      accountNo: { $ref: './common.yaml#/schemas/Identifier' }
      date: { $ref: './common.yaml#/schemas/Date' }
      contributionPeriod: { $ref: '#/schemas/ContributionPeriod' }
      amount: { $ref: './common.yaml#/schemas/Amount' }

  HistoryPoint:
    type: object
    description: netContributions is the opening value plus the inflows less the outflows up to the date
    required: [date, balance, netContributions]
    properties:
      date: { $ref: './common.yaml#/schemas/Date' }
      balance: { $ref: './common.yaml#/schemas/Amount' }
      netContributions: { $ref: './common.yaml#/schemas/Amount' }

  TransactionGroup:
    type: object
    description: Amounts and units are positive; the kind gives their sign
    required: [id, accountNo, date, kind, contributionPeriod, amount, parts]
    properties:
      id: { type: string, maxLength: 512 }
      accountNo: { $ref: './common.yaml#/schemas/Identifier' }
      date: { $ref: './common.yaml#/schemas/Date' }
      kind: { $ref: '#/schemas/TransactionKind' }
      contributionPeriod: { $ref: '#/schemas/ContributionPeriod' }
      amount: { $ref: './common.yaml#/schemas/Amount' }
      parts:
        type: array
        items:
          type: object
          required: [contributionSource, fundId, amount, units]
          properties:
            contributionSource: { $ref: '#/schemas/ContributionSource' }
            fundId: { $ref: './common.yaml#/schemas/Identifier' }
            amount: { $ref: './common.yaml#/schemas/Amount' }
            units: { $ref: './common.yaml#/schemas/Units' }

  ContributionPeriod: { type: string, nullable: true, pattern: '^\d{4}-\d{2}$', description: Payroll month }
  TransactionKind:
    type: string
    enum: [contribution, transferIn, withdrawal, transferOut, forfeiture, switchIn, switchOut, rebate, fee]
  ContributionSource:
    type: string
    enum:
      [
        employerMandatory,
        employeeMandatory,
        employerVoluntary,
        employeeVoluntary,
        formerEmployment,
        taxDeductibleVoluntary,
      ]
