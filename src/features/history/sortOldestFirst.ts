import type {Analysis} from './types';

export function sortOldestFirst(analyses: Analysis[]): Analysis[] {
  // UTC timestamps sort as strings, which saves parsing two dates per comparison.
  return [...analyses].sort((first, second) => {
    if (first.createdAt === second.createdAt) {
      return 0;
    }
    return first.createdAt < second.createdAt ? -1 : 1;
  });
}
