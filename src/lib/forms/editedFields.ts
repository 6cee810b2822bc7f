/** The names of the fields whose value differs from the one in `initialValues`. */
export function listEditedFields<Values extends object>(
  values: Values,
  initialValues: Values,
): string[] {
  return (Object.keys(values) as (keyof Values & string)[]).filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
  );
}

export function pickFields<Input extends object>(input: Input, names: string[]): Partial<Input> {
  const fields = Object.entries(input).filter(([name]) => names.includes(name));
  return Object.fromEntries(fields) as Partial<Input>;
}
