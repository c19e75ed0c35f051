import { screen } from "@testing-library/react-native";

import { buildProxyResponse, mockOperation, mockProxyResponse } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildHome } from "@/testing/builders/progress";
import { DRAFT_SUMMARY, renderWithDraft } from "@/testing/grading";
import { pressControl, refetchScreen, renderApp, restartApp } from "@/testing/renderApp";
import { waitForStoredText } from "@/testing/storage";
import { getErrorMessage } from "@/utils/errorMessages";

import { downloadFile } from "./fileTransfer";
import { exportChildData, getAccount } from "./generated/api";

const OFFLINE_BANNER = /^Offline — updated/;
const JSON_HEADERS = { "Content-Type": "application/json" };

describe("for a parent", () => {
  let adapters;

  beforeEach(async () => {
    mockOperation("getHome", buildHome());
    adapters = await renderApp(buildParentAccount());
    await screen.findByText("40%");
  });

  test.each([200, 401, 403, 404, 500, 502, 503, 504, 521])(
    "a proxy's page with status %d shows the cached screen as offline",
    async (status) => {
      mockProxyResponse(status);

      await refetchScreen();

      await screen.findByText(OFFLINE_BANNER);
      expect(screen.getByText("40%")).toBeOnTheScreen();
    },
  );

  test("a proxy's page with status 200 does not reach the stored cache", async () => {
    await waitForStoredText("Python Beginner");
    mockProxyResponse(200);
    await refetchScreen();

    await restartApp(adapters);

    await screen.findByText(OFFLINE_BANNER);
    expect(screen.getByText("40%")).toBeOnTheScreen();
  });

  test.each([
    ["an empty body", new Response("")],
    ["truncated JSON", new Response('{"id": "gra', { headers: JSON_HEADERS })],
  ])("status 200 with %s is an error", async (_description, response) => {
    mockOperation("getAccount", response);

    await expect(getAccount()).rejects.toMatchObject({ code: "unreachable" });
  });

  test("a proxy's page is not downloaded as a workbook", async () => {
    mockProxyResponse(200);

    const download = downloadFile((options) => exportChildData("mina", options));

    await expect(download).rejects.toMatchObject({ code: "unreachable" });
  });

  test("a proxy's refusal of a large body names the cause", async () => {
    mockProxyResponse(413);

    expect(await getAccount().catch(getErrorMessage)).toBe("This is too large to send.");
  });
});

describe("for a teacher with a draft", () => {
  beforeEach(renderWithDraft);

  test("a proxy's page with status 200 does not count as a successful publish", async () => {
    mockOperation("publishGrades", buildProxyResponse(200));

    await pressControl("Publish for 2 students");

    expect(await screen.findByText(/Your draft is kept/)).toBeOnTheScreen();
  });

  test.each([401, 404])("a proxy's page with status %d keeps the draft", async (status) => {
    mockProxyResponse(status);

    await refetchScreen();

    await screen.findByText(OFFLINE_BANNER);
    expect(screen.getByText(DRAFT_SUMMARY)).toBeOnTheScreen();
  });
});
