import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';

/**
 * `createSelector` that caches only the latest result. The default cache is unbounded for
 * primitive inputs, and would keep every partial transcript for the life of the process.
 */
export const createLatestSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
