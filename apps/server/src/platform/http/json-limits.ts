import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

/** No route's input comes near these. Parsing and checking far more would hold up everybody. */
export const JSON_LIMITS = { nesting: 32, values: 50_000 };

/** The place of the quotation mark that ends the text which starts here. */
function endOfText(json: string, start: number): number {
  for (let at = start + 1; at < json.length; at++) {
    if (json[at] === '"') return at;
    if (json[at] === '\\') at++;
  }
  return json.length;
}

function exceededLimit(json: string): keyof typeof JSON_LIMITS | undefined {
  let [nesting, values] = [0, 0];
  for (let at = 0; at < json.length; at++) {
    const mark = json[at];
    if (mark === '"') at = endOfText(json, at);
    else if (mark === ']' || mark === '}') nesting--;
    else if (mark === '[' || mark === '{') [nesting, values] = [nesting + 1, values + 1];
    else if (mark === ',') values++;
    if (nesting > JSON_LIMITS.nesting) return 'nesting';
    if (values > JSON_LIMITS.values) return 'values';
  }
  return undefined;
}

/** Refuses a body that is past a limit before it is parsed, and says which limit. */
export function limitJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) => {
    const limit = exceededLimit(String(body));
    if (limit) done(new Refusal('too_large', { values: { [limit]: JSON_LIMITS[limit] } }));
    else void parse(request, String(body), done);
  });
}
