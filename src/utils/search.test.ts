import cases from "../../server/codetrail/students/tests/search_cases.json";
import { matchesSearch } from "./search";

test.each(cases)("$name matches only the expected search texts", ({ name, matching, other }) => {
  expect([...matching, ...other].filter((text) => matchesSearch(name, text))).toEqual(matching);
});
