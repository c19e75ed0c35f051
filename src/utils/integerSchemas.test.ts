import { createIntegerSchema, createOptionalIntegerSchema } from "./integerSchemas";

test.each([
  ["0", 0],
  [" 120 ", 120],
  ["１５", 15],
])("%j is parsed as %i", (text, expectedValue) => {
  expect(createIntegerSchema(0, 120).parse(text)).toBe(expectedValue);
});

test.each(["", "121", "-1", "1.5", "1e2", "ten"])("%j is rejected with the range", (text) => {
  const { error } = createIntegerSchema(0, 120).safeParse(text);

  expect(error.issues[0].message).toBe("Enter a whole number from 0 to 120.");
});

test("blank optional text is null", () => {
  expect(createOptionalIntegerSchema(0, 120).parse(" ")).toBeNull();
});
