const THOUSANDS_PATTERN = /\B(?=(\d{3})+$)/g;

/** `2,000` */
export function formatInteger(value: number, separator: string = ','): string {
  return String(value).replace(THOUSANDS_PATTERN, separator);
}

/** `1 photo`, `2,000 photos` */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** `a`, `a and b`, `a, b and c` */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

/** `Left forearm · 16 cm`, without the parts that are absent. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
