/** Returns the value of `key` in `map`, first storing `createValue(key)` if there is none. */
export function getOrCreate(map, key, createValue) {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue(key);
    map.set(key, value);
  }
  return value;
}

const createArray = () => [];

export function addToGroup(groupsByKey, key, item) {
  getOrCreate(groupsByKey, key, createArray).push(item);
}

/** Returns the number of leading `items` that satisfy `predicate`. */
export function countWhile(items, predicate) {
  const index = items.findIndex((item, itemIndex) => !predicate(item, itemIndex));
  return index === -1 ? items.length : index;
}

/** Stable bucket sort by `rank`, a small non-negative integer. Linear, unlike `Array.sort`. */
export function sortByRank(items) {
  const buckets = [];
  for (const item of items) {
    (buckets[item.rank] ??= []).push(item);
  }
  return [].concat(...buckets.filter(Boolean));
}
