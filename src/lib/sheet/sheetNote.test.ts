import { sheetNoteSchema } from './sheetNote';

test.each(['\n', '\r\n', '\n\n', '\u2028', ' \n\t'])('replaces %j with one space', (lineBreak) => {
  expect(sheetNoteSchema.parse(`Ant Corner${lineBreak}Stall 14`)).toBe('Ant Corner Stall 14');
});

test('parses a blank note to null', () => {
  expect(sheetNoteSchema.parse(' \n ')).toBeNull();
});

test.each(['a', '蚁', '👩‍👩‍👧', '🇧🇷'])('accepts 200 × %s unchanged', (character) => {
  expect(sheetNoteSchema.parse(character.repeat(200))).toBe(character.repeat(200));
});

test('rejects 201 characters', () => {
  expect(sheetNoteSchema.safeParse('a'.repeat(201)).success).toBe(false);
});
