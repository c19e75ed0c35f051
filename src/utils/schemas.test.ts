import { useLanguageStore } from "@/state/languageStore";

import { createCodeSchema, createTextSchema } from "./schemas";

test("a schema reports its error in the language at the time of validation", () => {
  const schema = createTextSchema(2);

  useLanguageStore.setState({ chosenLanguage: "ko" });

  expect(schema.safeParse("abc").error.issues[0].message).toBe("2자 이내로 입력해 주세요.");
});

test("a code in full-width characters is converted to ASCII", () => {
  expect(createCodeSchema(4, "Wrong length.").parse("ＡＢ－２３")).toBe("AB23");
});
