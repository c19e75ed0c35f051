import { formatList } from "@/utils/text";

test.each(["\\x41", "\\u0041", "\\x5cx41", "C:\\new"])("the value %s stays text", (text) => {
  expect(formatList(["Mina", text])).toBe(`Mina and ${text}`);
});
