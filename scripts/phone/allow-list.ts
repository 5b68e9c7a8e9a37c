export interface Finding {
  name: string;
  /** The package, or the file of ours, that it was found in. */
  source: string;
}

export interface Allowance {
  /** A name that ends in * stands for all that begin with the rest of it. */
  names: string[];
  /** When given, the names are allowed in these sources only. */
  sources?: string[];
  reason: string;
}

function matches(patterns: string[], text: string): boolean {
  return patterns.some(pattern =>
    pattern.endsWith('*') ? text.startsWith(pattern.slice(0, -1)) : text === pattern,
  );
}

/** One complaint for each finding that the list does not allow. */
export function unlisted(findings: Finding[], list: Allowance[]): string[] {
  const isAllowed = ({ name, source }: Finding): boolean =>
    list.some(({ names, sources = ['*'] }) => matches(names, name) && matches(sources, source));
  const complaints = findings
    .filter(finding => !isAllowed(finding))
    .map(({ name, source }) => `${name} (from ${source}) is not on the allow-list`);
  return [...new Set(complaints)];
}
