import { expect } from "@playwright/test";

import { getControl, getText, openTab, pressControl } from "./support/actions";
import { createFamilyWithProgress } from "./support/courseProgress";
import { downloadFile } from "./support/files";
import { test } from "./support/fixtures";
import { fetchPushes, fetchPushTitles, launchFromPush, registerPushDevice } from "./support/pushes";

const COMPLETION = "Mina Park completed Python Beginner";
const WITHDRAWAL = "Correction: Mina Park’s certificate is withdrawn";

test("course progress: 200 units open at the child's step, which moves live", async ({
  openApp,
}) => {
  const family = await createFamilyWithProgress({ unitCount: 200, completedCount: 150 });
  const page = await openApp(family.parent);

  await pressControl(page, "See Mina Park’s trail");

  await expect(getControl(page, /^151\. Unit 151: .* Mina Park is here/)).toBeInViewport({
    ratio: 1,
  });
  expect(await page.getByRole("button", { name: /^\d+\. Unit/ }).count()).toBeLessThan(40);

  await family.publishCompletedUnits([family.units[150]]);

  await expect(getControl(page, /^152\. Unit 152: .* Mina Park is here/)).toBeInViewport();
});

test("certificate: the one push opens it, and Share gives a PNG", async ({ openApp }) => {
  const family = await createFamilyWithProgress({ unitCount: 3, completedCount: 2 });
  await registerPushDevice(family.parent);
  const page = await openApp(family.parent);

  await family.publishCompletedUnits([family.units[2]]);

  await expect.poll(() => fetchPushTitles(family.parent)).toEqual([COMPLETION]);
  const [push] = await fetchPushes(family.parent);
  await launchFromPush(page, push);
  await expect(getText(page, "finished all 3 units of")).toBeVisible();
  const { name, content } = await downloadFile(page, "Share");
  expect([name, content.slice(1, 4)]).toEqual(["Mina Park - Python Beginner.png", "PNG"]);
});

test("certificate: deleting the last entry withdraws it, with a correction", async ({
  openApp,
}) => {
  const family = await createFamilyWithProgress({ unitCount: 3, completedCount: 2 });
  await family.publishCompletedUnits([family.units[2]]);
  const page = await openApp(family.parent);
  await openTab(page, "Notices");
  await pressControl(page, new RegExp(COMPLETION));
  await getControl(page, "Share").waitFor();

  await family.publishCompletedUnits([]);

  await expect(getText(page, "No certificate yet")).toBeVisible();
  await pressControl(page, "Close");
  await expect(getText(page, WITHDRAWAL)).toBeVisible();
});
