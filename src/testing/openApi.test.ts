import { buildNewAccount, buildParentAccount } from "./builders/accounts";
import { findSchemaMismatch } from "./openApi";

test("a reply with null in its nullable fields conforms", () => {
  expect(findSchemaMismatch("getAccount", buildNewAccount())).toBeNull();
});

test.each([
  { fault: "a missing field", overrides: { email: undefined } },
  { fault: "an undeclared field", overrides: { nickname: "Grace" } },
  { fault: "an unknown enum value", overrides: { role: "owner" } },
  { fault: "a date in place of a timestamp", overrides: { server_time: "2026-06-01" } },
  { fault: "an incomplete nested object", overrides: { academy: { id: "maple" } } },
])("a reply with $fault is a mismatch", ({ overrides }) => {
  const [fieldName] = Object.keys(overrides);

  expect(findSchemaMismatch("getAccount", buildParentAccount(overrides))).toContain(fieldName);
});

test("a body for an operation without one is a mismatch", () => {
  expect(findSchemaMismatch("deleteSession", {})).toContain("expected undefined");
});
