import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/stack";
import { buildErrorResponse, createDeferredReply, mockOperation } from "@/testing/apiServer";
import { buildNewAccount } from "@/testing/builders/accounts";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

describe("while a form's request is pending", () => {
  let requests;
  let deferredReply;

  beforeEach(async () => {
    deferredReply = createDeferredReply();
    requests = mockOperation("updateDisplayName", deferredReply.getReply);
    await renderApp(buildNewAccount());
    await openScreen("Settings");
    await openScreen("DisplayName");
    await enterText("Name", "Grace Kim");
    await pressControl("Save");
    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test("the return key sends no second request", async () => {
    await fireEventAsync(screen.getByLabelText("Name"), "submitEditing");
    deferredReply.resolveReply();

    await screen.findByText("Name saved");
    expect(requests).toHaveLength(1);
  });

  test("a success after Back closes no other screen", async () => {
    await pressControl("Back");
    deferredReply.resolveReply();

    await screen.findByText("Name saved");
    expect(navigationRef.getCurrentRoute().name).toBe("Settings");
  });

  test("a success closes the form and not a screen that was opened above it", async () => {
    await openScreen("Passkeys");
    deferredReply.resolveReply();

    await screen.findByText("Name saved");
    const routeNames = navigationRef.getRootState().routes.map((route) => route.name);
    expect(routeNames).toEqual(["Welcome", "Settings", "Passkeys"]);
  });

  test("a failure after Back is shown in a snackbar", async () => {
    await pressControl("Back");
    deferredReply.resolveReply(buildErrorResponse(500, { message: "Try later." }));

    expect(await screen.findByText("We couldn’t save that. Try later.")).toBeOnTheScreen();
  });
});
