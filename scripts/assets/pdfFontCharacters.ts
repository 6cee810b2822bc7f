function listCharacters(firstCode: number, lastCode: number): string {
  return String.fromCharCode(
    ...Array.from({ length: lastCode - firstCode + 1 }, (_, index) => firstCode + index),
  );
}

/** Latin-1 and typographic punctuation: the character set of the PDF's font subsets. */
export const PDF_FONT_CHARACTERS = `${listCharacters(0x20, 0x7e)}${listCharacters(0xa0, 0xff)}–—‘’“”…`;
