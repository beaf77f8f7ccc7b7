import { contractorFieldsSchema } from '@standfast/domain';
import { z } from 'zod';

/** Ignores letter case. */
export function findTrade(trades: string[], text: string): string | undefined {
  return trades.find(trade => trade.toLowerCase() === text.toLowerCase());
}

/** Appends `trade` unless it is empty or already present. */
export function appendTrade(trades: string[], trade: string): string[] {
  return trade === '' || findTrade(trades, trade) ? trades : [...trades, trade];
}

/** `otherTrade` is typed text that has not been added as a chip. Saving includes it. */
export const contractorFormSchema = contractorFieldsSchema
  .extend({ otherTrade: z.string().trim() })
  .transform(({ otherTrade, trades, ...fields }) => ({
    ...fields,
    trades: appendTrade(trades, otherTrade),
  }))
  .pipe(contractorFieldsSchema);
export type ContractorFormValues = z.input<typeof contractorFormSchema>;
