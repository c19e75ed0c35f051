import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildContactEntry, buildStudentProfile } from "@/testing/builders/students";
import { enterText, openScreen, pressControl, refetchScreen, renderApp } from "@/testing/renderApp";

const ENTRY = buildContactEntry();
const CARE_NOTE = { text: "Peanut allergy.", version: "1" };

async function renderStudent(overrides = {}) {
  mockOperation("getStudentProfile", buildStudentProfile({ contacts: [ENTRY], ...overrides }));
  await renderApp(buildStaffAccount("teacher"));
  await openScreen("Student", { studentId: "mina" });
  await screen.findByRole("heading", { name: "Contacts" });
}

async function submitNewContact() {
  await pressControl("Add a contact");
  await enterText("Name", "Joon Park");
  await enterText("Phone number", "010 2345 6789");
  await pressControl("Save contact");
}

test("a new contact is sent as typed", async () => {
  const requests = mockOperation("createContact", ENTRY.contact);
  await renderStudent();

  await submitNewContact();

  await screen.findByText("Contact saved");
  expect(requests[0].body).toMatchObject({ name: "Joon Park", phone_number: "010 2345 6789" });
});

test("a refused number stays in its field", async () => {
  const fields = { phone_number: "Another contact has this number." };
  mockOperation("createContact", buildErrorResponse(422, { fields }));
  await renderStudent();

  await submitNewContact();

  await screen.findByText("Another contact has this number.");
  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("010 2345 6789");
});

test("a full list names the limit before anything is typed", async () => {
  await renderStudent({ can_add_contact: false });

  await pressControl("Add a contact");

  expect(await screen.findByText(/up to 4 contacts/)).toBeOnTheScreen();
});

test("a guardian's own number says who can change it", async () => {
  await renderStudent({ contacts: [buildContactEntry({ contact: null, has_app: true })] });

  await pressControl(/^Sunja Lee/);

  expect(await screen.findByText(/can change it in their Settings/)).toBeOnTheScreen();
});

test("a contact can be called offline", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderStudent();
  disconnectApiServer();
  await refetchScreen();

  await pressControl("Call Sunja Lee");

  expect(openUrl).toHaveBeenLastCalledWith("tel:+821012345678");
});

test("removing a contact that a colleague has edited asks again", async () => {
  await renderStudent();
  await pressControl(/^Sunja Lee/);
  const contact = { ...ENTRY.contact, phone_number: "010-2345-6789", version: "2" };
  mockOperation("getStudentProfile", buildStudentProfile({ contacts: [{ ...ENTRY, contact }] }));
  mockOperation("deleteContact", buildErrorResponse(409, { code: "edit_conflict" }));

  await pressControl("Remove contact");
  await pressControl("Remove");

  expect(await screen.findByText("Sunja Lee · Grandmother 010-2345-6789")).toBeOnTheScreen();
});

test("removing the care note saves a blank text", async () => {
  const requests = mockOperation("saveCareNote", { text: "", version: "2" });
  await renderStudent({ care_note: CARE_NOTE });
  await pressControl("Edit");

  await pressControl("Remove note");
  await pressControl("Remove");

  await screen.findByText("Care note removed");
  expect(requests[0].body).toEqual({ text: "", base_version: "1" });
});

test("a care note is not offered without consent", async () => {
  await renderStudent({ is_recording_allowed: false });

  expect(screen.getByText("You can add one once a guardian consents.")).toBeOnTheScreen();
});
