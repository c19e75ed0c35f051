import { buildErrorResponse, buildProxyResponse, mockOperation } from "@/testing/apiServer";
import { getServerUrl } from "@/testing/httpServer";

import { downloadFile } from "./fileTransfer";
import { getHealth } from "./generated/api";

function downloadResponse(response: Response) {
  mockOperation("getHealth", response);
  return downloadFile((options) => getHealth({ ...options, baseURL: getServerUrl() }));
}

test("downloadFile returns bytes that are not valid text unchanged", async () => {
  const content = await downloadResponse(new Response(new Uint8Array([80, 75, 0, 255])));

  expect([...content]).toEqual([80, 75, 0, 255]);
});

test("downloadFile rejects with the server's message", async () => {
  const response = buildErrorResponse(422, { message: "Choose a month." });

  await expect(downloadResponse(response)).rejects.toThrow("Choose a month.");
});

test("downloadFile treats a proxy's error page as no response", async () => {
  const response = buildProxyResponse(502);

  await expect(downloadResponse(response)).rejects.toMatchObject({ code: "unreachable" });
});
