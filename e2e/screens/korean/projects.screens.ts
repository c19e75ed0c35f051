import { getControl, getText, openTab, pressControl } from "../../support/actions";
import { test } from "../../support/fixtures";
import { captureDialog, captureScreen } from "../capture";
import { getSeededSession } from "../seededSessions";

test("projects for a parent", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openTab(page, "성적");
  await pressControl(page, "작품", "radio");
  await getControl(page, /^Maze Runner/).waitFor();
  await captureScreen(page, "project-gallery");

  await pressControl(page, /^Maze Runner/);
  await getControl(page, "작품 열기").waitFor();
  await captureScreen(page, "project");

  await pressControl(page, "공유");
  await captureScreen(page, "project-share");
});

test("projects for staff", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openTab(page, "학생");
  await pressControl(page, /^Ava Chen/);
  await pressControl(page, /^작품/);
  await pressControl(page, /^Waving Robot/);
  await captureDialog(page, "project-deletion", "삭제");

  await pressControl(page, "수정");
  await getControl(page, "사진 촬영").waitFor();
  await captureScreen(page, "project-form");

  await getText(page, "200줄까지 붙여 넣을 수 있어요.").scrollIntoViewIfNeeded();
  await captureScreen(page, "project-form-code");
});
