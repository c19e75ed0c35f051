import { encodeBase64 } from "./base64";

test("bytes of several chunks are encoded as one text", () => {
  const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index % 256);

  expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString("base64"));
});
