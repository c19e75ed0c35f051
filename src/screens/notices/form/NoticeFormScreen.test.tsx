import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildPickedFile } from "@/testing/builders/files";
import { buildAttachment, buildNotice } from "@/testing/builders/notices";
import { buildEffect, buildTimetableWrite } from "@/testing/builders/timetable";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

const savedNotice = { ...buildNotice(), ...buildTimetableWrite([buildEffect()]) };

async function openForm() {
  const adapters = await renderApp(buildStaffAccount("admin"));
  await openScreen("NoticeForm");
  await enterText("Title", "Loops practice");
  return adapters;
}

async function openFormWithFiles(files) {
  const { filePicker } = await openForm();
  filePicker.pickDocuments.mockResolvedValue(files);
  await pressControl("Add files");
}

async function postNotice() {
  await pressControl("Preview");
  await pressControl("Post notice");
}

beforeEach(() => {
  mockOperation("listClasses", []);
  mockOperation("createNotice", savedNotice);
  mockOperation("uploadAttachment", buildAttachment());
});

test("a closure needs a date", async () => {
  await openForm();
  await pressControl("Closure", "radio");

  await pressControl("Preview");

  expect(await screen.findByText("Choose a date.")).toBeOnTheScreen();
});

test("a type that needs no date clears the date's error", async () => {
  await openForm();
  await pressControl("Closure", "radio");
  await pressControl("Preview");
  await screen.findByText("Choose a date.");

  await pressControl("General", "radio");

  await waitFor(() => expect(screen.queryByText("Choose a date.")).not.toBeOnTheScreen());
});

test("the date's error stays while another field is edited", async () => {
  await openForm();
  await pressControl("Closure", "radio");
  await pressControl("Preview");
  await screen.findByText("Choose a date.");

  await enterText("Title", "Closed for repairs");

  expect(screen.getByText("Choose a date.")).toBeOnTheScreen();
});

test("an earlier first day clears the server's error of the last day", async () => {
  const fields = { end_date: "The last day can’t be before the first." };
  mockOperation("updateNotice", buildErrorResponse(422, { fields }));
  const notice = buildNotice({ type: "closure", event_date: "2026-06-08", end_date: "2026-06-05" });
  await renderApp(buildStaffAccount("admin"));
  await openScreen("NoticeForm", { notice });
  await pressControl("Preview");
  await screen.findByText(fields.end_date);

  await pressControl(/^First day/);
  await enterText("First day picker", "2026-06-03");

  await waitFor(() => expect(screen.queryByText(fields.end_date)).not.toBeOnTheScreen());
});

test("the preview states the change", async () => {
  await openForm();

  await pressControl("Preview");

  expect(await screen.findByText("Cancelled: Python Beginner A")).toBeOnTheScreen();
});

test("the preview posts nothing", async () => {
  const requests = mockOperation("createNotice", savedNotice);
  await openForm();

  await pressControl("Preview");

  await screen.findByText("Cancelled: Python Beginner A");
  expect(requests.map(({ query }) => query)).toEqual([{ preview: "true" }]);
});

test("a retry after a failure posts the same notice", async () => {
  await openForm();
  await pressControl("Preview");
  await screen.findByText("What will change");
  const failedRequests = mockOperation("createNotice", buildErrorResponse(500));
  await pressControl("Post notice");
  await screen.findByText("Failed.");
  const requests = mockOperation("createNotice", savedNotice);

  await postNotice();

  await screen.findByText("Notice posted");
  expect(requests[0].body).toEqual(failedRequests[0].body);
});

test("a field that the new type hides is not sent", async () => {
  const requests = mockOperation("updateNotice", savedNotice);
  const notice = buildNotice({ type: "closure", event_date: "2026-06-03", end_date: "2026-06-05" });
  await renderApp(buildStaffAccount("admin"));
  await openScreen("NoticeForm", { notice });

  await pressControl("General", "radio");
  await pressControl("Preview");
  await pressControl("Save changes");

  await screen.findByText("Notice saved");
  expect(requests[0].body).toMatchObject({ type: "general", end_date: null });
});

test("a failed upload blocks the preview", async () => {
  mockOperation("uploadAttachment", buildErrorResponse(500));
  await openFormWithFiles([buildPickedFile()]);
  await screen.findByText("420 KB · Not uploaded");

  await pressControl("Preview");

  expect(await screen.findByText(/^A file isn’t uploaded yet/)).toBeOnTheScreen();
});

test("a blocked preview keeps the input", async () => {
  mockOperation("uploadAttachment", buildErrorResponse(500));
  await openFormWithFiles([buildPickedFile()]);
  await screen.findByText("420 KB · Not uploaded");

  await pressControl("Preview");

  await screen.findByText(/^A file isn’t uploaded yet/);
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Loops practice");
});

test("a retried upload is posted with the notice", async () => {
  const requests = mockOperation("createNotice", savedNotice);
  mockOperation("uploadAttachment", buildErrorResponse(500));
  await openFormWithFiles([buildPickedFile()]);
  await screen.findByText("420 KB · Not uploaded");
  mockOperation("uploadAttachment", buildAttachment());

  await pressControl("Try again");
  await screen.findByText("420 KB");
  await postNotice();

  await screen.findByText("Notice posted");
  expect(requests[0].body.attachment_ids).toHaveLength(1);
});

test("a removed file is not posted", async () => {
  const requests = mockOperation("createNotice", savedNotice);
  await openFormWithFiles([buildPickedFile()]);

  await pressControl("Remove loops.pdf");
  await postNotice();

  await screen.findByText("Notice posted");
  expect(requests[0].body.attachment_ids).toEqual([]);
});

test("a removed file is deleted from the server", async () => {
  const requests = mockOperation("deleteUnattachedUpload");
  await openFormWithFiles([buildPickedFile()]);

  await pressControl("Remove loops.pdf");

  await waitFor(() => expect(requests).toHaveLength(1));
});

test("a file over 20 MB is rejected before its upload", async () => {
  const requests = mockOperation("uploadAttachment", buildAttachment());

  await openFormWithFiles([buildPickedFile({ size: 20 * 1024 * 1024 + 1 })]);

  await screen.findByText("loops.pdf is over 20 MB, so it wasn’t added.");
  expect(requests).toEqual([]);
});

test("a file with too long a name is rejected with the limit", async () => {
  await openFormWithFiles([buildPickedFile({ name: "x".repeat(101) })]);

  expect(await screen.findByText(/Shorten its name to 100 characters/)).toBeOnTheScreen();
});

test("only the first 10 files are added", async () => {
  await openFormWithFiles(Array.from({ length: 11 }, () => buildPickedFile()));

  await screen.findByText("A notice holds up to 10 files, so the rest weren’t added.");
  expect(screen.getAllByText("loops.pdf")).toHaveLength(10);
});
