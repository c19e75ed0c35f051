import { fireEvent, screen } from "@testing-library/react-native";

import { disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildStudentPage, buildStudentRow } from "@/testing/builders/students";
import {
  enterText,
  openScreen,
  pressControl,
  refetchScreen,
  renderApp,
  waitForQueries,
} from "@/testing/renderApp";

const ZOE = buildStudentRow({ id: "zoe", name: "Zoë Müller", is_consent_missing: true });
const LEO = buildStudentRow({ id: "leo", name: "Leo Kim" });

beforeEach(async () => {
  mockOperation("listStudents", buildStudentPage([buildStudentRow(), ZOE]));
  await renderApp(buildStaffAccount("teacher"));
  await pressControl("Students", "tab");
  await screen.findByText("Mina Park");
});

test("a student without consent has the badge", () => {
  expect(screen.getByRole("button", { name: /Zoë/ })).toHaveTextContent(/Consent missing/);
});

test("a teacher cannot add a student", () => {
  expect(screen.queryByRole("button", { name: "Add a student" })).not.toBeOnTheScreen();
});

test("the search finds a student who is not on a loaded page", async () => {
  mockOperation("listStudents", ({ query }) =>
    buildStudentPage(query.search === "leo" ? [LEO] : []),
  );

  await enterText("Search by name", "leo ");

  expect(await screen.findByText("Leo Kim")).toBeOnTheScreen();
});

test("a filter requests its students", async () => {
  const requests = mockOperation("listStudents", buildStudentPage([LEO]));

  await pressControl("Archived", "radio");

  await screen.findByText("Leo Kim");
  expect(requests[0].query.filter).toBe("archived");
});

test("the search uses the cached rows while offline", async () => {
  disconnectApiServer();

  await enterText("Search by name", "zoe");

  await screen.findByText(/^Offline — updated/);
  expect(screen.getByRole("button", { name: /Age 10/ })).toHaveTextContent(/Zoë Müller/);
});

describe("the end of a list that has another page", () => {
  let requests;

  beforeEach(async () => {
    mockOperation("listStudents", { ...buildStudentPage([ZOE]), next_cursor: "1" });
    await refetchScreen();
    await screen.findByLabelText("Loading more");
    requests = mockOperation("listStudents", buildStudentPage([LEO]));
  });

  test("loads that page", async () => {
    fireEvent(screen.getByText("Zoë Müller"), "endReached");

    expect(await screen.findByText("Leo Kim")).toBeOnTheScreen();
  });

  test("loads nothing while the list is hidden", async () => {
    const row = screen.getByText("Zoë Müller");
    await openScreen("DisplayName");

    fireEvent(row, "endReached");

    await waitForQueries();
    expect(requests).toEqual([]);
  });
});
