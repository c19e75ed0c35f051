import { act, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { filePicker } from "@/adapters/filePicker";
import { sharing } from "@/adapters/sharing";
import type { Account } from "@/services/generated/api.schemas";
import { signOut } from "@/services/session";
import { mockOperation } from "@/testing/apiServer";
import {
  buildChild,
  buildNewAccount,
  buildParentAccount,
  buildStaffAccount,
} from "@/testing/builders/accounts";
import { createFakeAdapters } from "@/testing/fakeAdapters";
import { refetchScreen, renderApp, restartApp } from "@/testing/renderApp";

jest.mock("expo-sharing");

const PARENT = buildParentAccount();
const ADMIN = buildStaffAccount("admin");

function renderWithFileAdapters(account: Account) {
  return renderApp(account, { ...createFakeAdapters(), filePicker, sharing });
}

async function shareWorkbook() {
  await sharing.shareFile("records.xlsx", new Uint8Array([80, 75]));
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test("a shared file remains while access is unchanged", async () => {
  await renderWithFileAdapters(PARENT);
  const file = await shareWorkbook();
  mockOperation("getAccount", { ...PARENT, unread_notice_count: 1 });

  await refetchScreen();

  expect(file.exists).toBe(true);
});

test.each([
  {
    change: "consent is withdrawn",
    account: PARENT,
    nextAccount: { ...PARENT, children: [buildChild({ consent_status: "withdrawn" })] },
  },
  { change: "the last child is unlinked", account: PARENT, nextAccount: buildNewAccount() },
  {
    change: "a student is deleted",
    account: ADMIN,
    nextAccount: { ...ADMIN, deleted_student_count: 1 },
  },
])("a shared file is deleted when $change", async ({ account, nextAccount }) => {
  await renderWithFileAdapters(account);
  const file = await shareWorkbook();
  mockOperation("getAccount", nextAccount);

  await refetchScreen();

  await waitFor(() => expect(file.exists).toBe(false));
});

test("a shared file is deleted at sign-out", async () => {
  const adapters = await renderWithFileAdapters(ADMIN);
  const file = await shareWorkbook();

  await act(() => signOut(adapters));

  expect(file.exists).toBe(false);
});

test.each([PARENT, ADMIN])(
  "a file that a $role shared is deleted at the next start",
  async (account) => {
    const adapters = await renderWithFileAdapters(account);
    const file = await shareWorkbook();

    await restartApp(adapters);

    await waitFor(() => expect(file.exists).toBe(false));
  },
);

test("the copy of a picked file is deleted at the next start", async () => {
  const adapters = await renderWithFileAdapters(ADMIN);
  const file = new File(Paths.cache, "DocumentPicker", "roster.csv");
  file.create({ intermediates: true });

  await restartApp(adapters);

  await waitFor(() => expect(file.exists).toBe(false));
});
