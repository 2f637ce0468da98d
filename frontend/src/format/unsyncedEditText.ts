export function formatUnsyncedEdits(editCount: number): string {
  return editCount === 1
    ? "1 change that hasn't synced"
    : `${editCount} changes that haven't synced`;
}
