import { screen, waitFor } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

const RULE = /^Staff can record no attendance or grades for a child under 14/;

function renderWithChild(overrides) {
  return renderApp(buildParentAccount({ children: [buildChild(overrides)] }));
}

describe("for a child under 14", () => {
  test("declining first says that staff can record nothing", async () => {
    await renderWithChild({ consent_status: "pending" });

    await pressControl("Decline");

    expect(await screen.findByLabelText("Decline for Mina Park?")).toHaveTextContent(
      /\?Staff can record no/,
    );
  });

  test("withdrawing first says that staff can record nothing", async () => {
    await renderWithChild({});
    await openScreen("Settings");

    await pressControl("Withdraw consent for Mina Park");

    expect(await screen.findByText(RULE)).toBeOnTheScreen();
  });

  test("a request to delete the account says that staff can record nothing", async () => {
    await renderWithChild({});

    await openScreen("NewDeletionRequest", { child: null });

    expect(await screen.findByText(RULE)).toBeOnTheScreen();
  });
});

test("declining for a child of 14 needs no confirmation", async () => {
  await renderWithChild({ consent_status: "pending", age: 14, requires_consent: false });

  await pressControl("Decline");

  expect(await screen.findByText("Mina Park’s data is hidden")).toBeOnTheScreen();
});

describe("with a paper consent on file", () => {
  test.each([
    ["Decline, end paper consent", 1],
    ["Decline, keep paper consent", 0],
  ])("%s sends %i requests to end it", async (label, expectedCount) => {
    const requests = mockOperation("removePaperConsent");
    await renderWithChild({ consent_status: "pending", has_paper_consent: true });

    await pressControl("Decline");
    await pressControl(label);

    await screen.findByText("Mina Park’s data is hidden");
    expect(requests).toHaveLength(expectedCount);
  });

  test("a guardian without consent ends it in Settings", async () => {
    const requests = mockOperation("removePaperConsent");
    await renderWithChild({ consent_status: "withdrawn", has_paper_consent: true });
    await openScreen("Settings");

    await pressControl("End paper consent for Mina Park");
    await pressControl("End paper consent");

    await waitFor(() => expect(requests).toHaveLength(1));
  });
});
