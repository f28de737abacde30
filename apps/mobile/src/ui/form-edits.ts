/**
 * What a form should save: the latest values from the server, with only those fields replaced that
 * the member changed since the form opened. A change from another device then stands.
 */
export function withEdits<Values extends object>(
  latest: Values,
  opened: object | undefined,
  typed: Values,
): Values {
  const before: Record<string, unknown> = { ...opened };
  const edits = Object.entries(typed).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]),
  );
  return { ...latest, ...Object.fromEntries(edits) };
}
