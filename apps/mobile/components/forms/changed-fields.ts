/** Only what differs, so that a save leaves other people's changes alone. Null for nothing. */
export function changedFields<Fields extends object>(
  before: NoInfer<Fields>,
  after: Fields
) {
  const changed = Object.entries(after).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields])
  );
  return changed.length > 0
    ? (Object.fromEntries(changed) as Partial<Fields>)
    : null;
}
