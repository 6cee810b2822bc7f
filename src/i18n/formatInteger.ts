const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}
