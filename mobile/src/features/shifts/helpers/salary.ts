import type { Shift } from '@mendshift/contract/shifts';

/** $85K–$95K, or one amount where both ends are the same. */
export function salaryRange(
  { salaryMin, salaryMax }: Pick<Shift, 'salaryMin' | 'salaryMax'>,
  money: (dollars: number) => string,
): string {
  return [...new Set([salaryMin, salaryMax])]
    .filter((amount) => amount !== null)
    .map(money)
    .join('–');
}
