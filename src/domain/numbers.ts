const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Accepts a comma or a dot as the decimal separator, and spaces between digit groups. */
export function parseNumberInput(text: string): number | null {
  const decimal = text.replace(/\s/g, '').replace(',', '.');
  return DECIMAL_PATTERN.test(decimal) ? Number(decimal) : null;
}
