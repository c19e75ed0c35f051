import { splitLinks } from "./links";

test.each([
  ["See https://example.com/a?b=1.", ["https://example.com/a?b=1"]],
  ["(http://example.com) and www.example.org", ["http://example.com", "https://www.example.org"]],
  ["Run main.py and build.sh", []],
  ["javascript:alert(1) file:///notes ftp://example.com mailto:a@example.com", []],
])("the links of %j are %j", (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

test("the parts together are the unchanged text", () => {
  const text = "🎉 숙제: https://example.com/과제\r\n<b>main.py</b> www.example.org";

  expect(
    splitLinks(text)
      .map((part) => part.text)
      .join(""),
  ).toBe(text);
});
