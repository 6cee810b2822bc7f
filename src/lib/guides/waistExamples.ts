export const WAIST_EXAMPLES = [
  { subfamily: 'Formicinae', speciesIds: ['lasius-niger', 'formica-fusca'] },
  { subfamily: 'Myrmicinae', speciesIds: ['messor-barbarus', 'myrmica-rubra'] },
] as const;

export type ComparedSubfamily = (typeof WAIST_EXAMPLES)[number]['subfamily'];
