/** The fields of `input` whose form value differs from the one that the form opened with. */
export function pickEditedFields<Values extends object, Input extends object>(
  input: Input,
  values: Values,
  initialValues: Values,
): Partial<Input> {
  const isEdited = (name: keyof Values): boolean =>
    JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]);
  return Object.fromEntries(
    Object.entries(input).filter(([name]) => isEdited(name as keyof Values)),
  ) as Partial<Input>;
}
