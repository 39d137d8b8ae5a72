/** Appends `item` to the array that the Map `groups` holds under `key`. */
export function addToGroup(groups, key, item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Map.groupBy, which Hermes lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) addToGroup(groups, getKey(item), item);
  return groups;
}
