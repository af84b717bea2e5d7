/** Returns one non-empty group for each student, in the order of `items`. */
export function groupByStudent<Item extends { studentId: string }>(
  items: Item[],
): [Item, ...Item[]][] {
  const groupsByStudentId = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groupsByStudentId.get(item.studentId);
    if (group) group.push(item);
    else groupsByStudentId.set(item.studentId, [item]);
  }
  return [...groupsByStudentId.values()];
}
