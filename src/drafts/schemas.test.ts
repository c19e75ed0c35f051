import { useLanguageStore } from "@/state/languageStore";

import { readResults } from "./entryValues";
import { findDraftErrors, findEntryErrors } from "./schemas";
import { buildBlankUnit } from "./unitValues";

const blankValues = readResults(null, "loops");
const COMMENT_ERRORS = { comment: "A comment needs 1–2,000 characters." };

function buildScoredValues(score: string) {
  return { ...blankValues, units: [{ ...buildBlankUnit("loops"), score }] };
}

test.each(["", "0", "100"])("the score %j is accepted", (score) => {
  expect(findEntryErrors(buildScoredValues(score))).toEqual({});
});

test.each(["-1", "101", "7.5", "A"])("the score %j is rejected", (score) => {
  expect(findEntryErrors(buildScoredValues(score))).toEqual({
    "units.0.score": "Score must be 0–100.",
  });
});

test.each(["", "0", "600"])("%j minutes are accepted", (minutes) => {
  expect(findEntryErrors({ ...blankValues, minutes })).toEqual({});
});

test.each([
  [{ correct: "6" }, "correct", "Correct cannot exceed attempts."],
  [{ correct: "" }, "correct", "Enter how many were correct."],
  [{ attempts: "" }, "attempts", "Enter the number of attempts."],
  [{ attempts: "1000" }, "attempts", "Attempts must be 0–999."],
  [{ title: " " }, "title", "Enter the problem’s title."],
])("a problem with %j is rejected", (overrides, field, expectedMessage) => {
  const problems = [{ title: "Countdown", attempts: "5", correct: "5", ...overrides }];
  const values = { ...blankValues, units: [{ ...buildBlankUnit("loops"), problems }] };

  expect(findEntryErrors(values)).toEqual({ [`units.0.problems.0.${field}`]: expectedMessage });
});

test("an attitude cannot be published without a comment", () => {
  expect(findEntryErrors({ ...blankValues, attitude: "4" })).toEqual(COMMENT_ERRORS);
});

test("a draft may have an attitude without a comment", () => {
  expect(findDraftErrors({ ...blankValues, attitude: "4" })).toEqual({});
});

test("homework of 501 characters is rejected", () => {
  expect(findEntryErrors({ ...blankValues, homework: "a".repeat(501) })).toEqual({
    homework: "Use 500 characters or fewer.",
  });
});

test("an error message is in the language that is active at validation", () => {
  useLanguageStore.setState({ chosenLanguage: "ko" });

  expect(findEntryErrors(buildScoredValues("101"))).toEqual({
    "units.0.score": "점수는 0~100 사이로 입력해 주세요.",
  });
});
