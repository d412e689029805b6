import { groupDigits } from '@/domain/digits';

/** "1 night", "3 nights", "1,200 ratings" */
export const counted = (count: number, one: string, many = `${one}s`) =>
  `${groupDigits(count)} ${count === 1 ? one : many}`;
