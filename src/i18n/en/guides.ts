export const guides = {
  readingTime: '{{minutes}} min read',
  glossary: 'Glossary',
  glossarySummary: 'Ant keeping words, from A to Z',
  termCount: '{{total}} terms',
  filteredTermCount: '{{shown}} of {{total}} terms',
  searchGlossary: 'Search terms',
  noTermMatch: 'No terms match',
  showAllTerms: 'Show all terms',
  nextGuide: 'Read next',
};

export const anatomy = {
  title: 'Anatomy',
  summary: 'Tap through the parts of an ant',
  contents: '{{plateCount}} plates · {{partCount}} parts',
  plateLabel: 'Plate',
  plate: { body: 'Body', head: 'Head', mesosoma: 'Mesosoma', leg: 'Leg', waist: 'Waist' },
  hint: 'Pinch to zoom. Tap a number.',
  marker: 'Part {{number}}, {{name}}',
  parts: 'Parts',
  description: 'What it is',
  function: 'What it does',
  previous: 'Previous part',
  next: 'Next part',
  waist: {
    title: 'Waist comparison',
    introduction:
      'Most ants that people keep belong to one of two subfamilies. Counting the segments of the waist is the quickest way to tell them apart.',
    Formicinae: 'One segment: a petiole, often an upright scale.',
    Myrmicinae: 'Two segments: a petiole, then a postpetiole.',
    petiole: 'Petiole',
    postpetiole: 'Postpetiole',
    lensTitle: 'See it with a hand lens',
    lensSteps: {
      step1: 'Let the ant walk into a clear tube, and wait until she stands still.',
      step2: 'Hold the tube against white paper in bright light, out of direct sun.',
      step3: 'Look from the side with a 10× lens. From above, the gaster can hide the waist.',
      step4: 'Count the bumps between the last pair of legs and the gaster.',
    },
    caveatTitle: 'A clue, not proof',
    caveat:
      'Dolichoderinae and Ponerinae also have one segment, and Pseudomyrmecinae have two. Check other features before you settle on a name.',
    examples: '{{subfamily}} to compare',
  },
};
