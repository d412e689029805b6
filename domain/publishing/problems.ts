import { Refusal } from '../refusal';

const MAX_LISTED = 20;
const ITEM_WORDS = new Map<unknown, string>([
  ['excursions', 'Excursion'],
  ['packages', 'Package'],
  ['deals', 'Deal'],
]);

/** Something wrong in a content file, at a path such as `['excursions', 3, 'taxPct']`. */
export interface Problem {
  path: readonly PropertyKey[];
  message: string;
}

const childOf = (value: unknown, key: PropertyKey): unknown => Reflect.get(Object(value), key);

/** `Excursion "goa-cruise", options["shared"].capacity`: by id where there is one, else by count. */
function locate(content: unknown, path: Problem['path']): string {
  let value = content;
  const steps = path.map((key) => {
    value = childOf(value, key);
    if (typeof key !== 'number') return `.${String(key)}`;
    const id = childOf(value, 'id');
    return typeof id === 'string' && id ? `[${JSON.stringify(id)}]` : `[#${key + 1}]`;
  });
  const kind = ITEM_WORDS.get(path[0]);
  const [item, field] =
    kind && steps[1] ? [`${kind} ${steps[1].slice(1, -1)}`, steps.slice(2)] : ['The file', steps];
  return field.length ? `${item}, ${field.join('').slice(1)}` : item;
}

/** Refuses with a line for each problem, so that an editor can put them all right in one go. */
export function refuseIfAny(problems: readonly Problem[], content: unknown): void {
  if (problems.length) throw refusalOf(problems, content);
}

export function refusalOf(problems: readonly Problem[], content: unknown): Refusal {
  const lines = problems
    .slice(0, MAX_LISTED)
    .map(({ path, message }) => `${locate(content, path)}: ${message}`);
  if (problems.length > MAX_LISTED) lines.push(`…and ${problems.length - MAX_LISTED} more`);
  return new Refusal('invalid', ['Nothing was published.', ...lines].join('\n'));
}
