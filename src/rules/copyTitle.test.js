import {copyTitle} from './copyTitle';

test("a duplicate's name stays within 80 characters", () => {
  expect(copyTitle('a'.repeat(80))).toBe(`${'a'.repeat(73)} (copy)`);
});

test('shortening never cuts an emoji in half', () => {
  expect(copyTitle('🐉'.repeat(40))).toBe(`${'🐉'.repeat(36)} (copy)`);
});
