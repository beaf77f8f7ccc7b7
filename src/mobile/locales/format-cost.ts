/** For example, "$12,500" or "$12,500.50". */
export function formatCost(dollars: number): string {
  const fractionDigits = Number.isInteger(dollars) ? 0 : 2;
  const amount = dollars.toLocaleString('en-AU', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return `$${amount}`;
}
