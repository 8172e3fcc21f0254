import { object, string } from 'yup';

import { createDecimalSchema, createNameSchema } from '../../utils/fieldSchemas';

/** The `portfolioId` of a holding that goes into a new portfolio named `portfolioName`. */
export const NEW_PORTFOLIO_ID = 'new';

export function createHoldingSchema(portfolios, isSelectableFund) {
  return object({
    portfolioId: string(),
    portfolioName: string().when('portfolioId', {
      is: NEW_PORTFOLIO_ID,
      then: () => createNameSchema(portfolios),
    }),
    fundId: string().test('fund', 'forms.errors.fundRequired', (id) => Boolean(id) && isSelectableFund(id)),
    units: createDecimalSchema({ max: 1e8, decimalPlaces: 4 }),
    buyPrice: createDecimalSchema({ max: 1e5, decimalPlaces: 4 }),
  });
}
