import type { z } from 'zod/v3';

interface ParsedRecords<T> {
  records: T[];
  problems: string[];
}

function getValueAtPath(value: unknown, keys: (string | number)[]): unknown {
  return keys.reduce((parent, key) => (parent as Record<string, unknown> | null)?.[key], value);
}

/** The valid records, and a message with the id, field and value for each schema violation. */
export function parseRecords<T>(
  kind: string,
  schema: z.ZodType<T, z.ZodTypeDef, unknown>,
  values: readonly unknown[],
): ParsedRecords<T> {
  const results = values.map((value) => ({ value, ...schema.safeParse(value) }));
  return {
    records: results.flatMap((result) => (result.success ? [result.data] : [])),
    problems: results.flatMap(({ value, error }) =>
      (error?.issues ?? []).map(({ path, message }) => {
        const field = `${path.join('.')} (${JSON.stringify(getValueAtPath(value, path))}): `;
        return `${kind} "${getValueAtPath(value, ['id'])}": ${path.length > 0 ? field : ''}${message}`;
      }),
    ),
  };
}

export function findDuplicates<T>(values: readonly T[]): T[] {
  return [...new Set(values.filter((value, index) => values.indexOf(value) !== index))];
}
