import { expect } from 'vitest';

/** Expects a call to be refused with this code, and with these values if they are given. */
export const refused = (call: Promise<unknown>, code: string, values?: object) =>
  expect(call).rejects.toMatchObject({ code, ...(values && { data: { values } }) });
