/** Returns the edit that puts a store in the group `groupId`, or with null in none. */
export function createGroupAssignment(storeId, groupId) {
  return { table: 'stores', id: storeId, changes: { groupId } };
}
