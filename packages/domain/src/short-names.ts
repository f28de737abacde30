const words = (name: string) => name.trim().split(/\s+/);

/** From short to whole: Sanne, Sanne V., Sanne de Vries. */
function formsOf(name: string): string[] {
  const [first = '', ...rest] = words(name);
  const [initial] = rest.at(-1) ?? '';
  return [first, initial ? `${first} ${initial.toUpperCase()}.` : first, name];
}

/** The shortest form of `name` that tells it apart from the different names among `others`. */
export function shortName(name: string, others: readonly string[]): string {
  const taken = others.filter((other) => other !== name).flatMap(formsOf);
  return formsOf(name).find((form) => !taken.includes(form)) ?? name;
}
