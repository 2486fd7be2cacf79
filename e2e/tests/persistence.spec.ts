import { expect } from "@playwright/test";

import { createIndoorRidePair } from "@dev/samples/pairs";

import { test } from "./fixtures";

test.beforeEach(async ({ app }) => {
  await app.pressButton("Connect Health", "Allow");
  await app.importFiles((await createIndoorRidePair(Date.now())).file);
});

test("a renamed file survives a reload", async ({ app, page }) => {
  await app.pressButton("More actions", /Rename/);
  await app.submitText("Tuesday intervals");
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.reload();

  await expect(app.getByRole("button", /^Tuesday intervals.*3,541 points/)).toBeVisible();
});

test("a written repair survives a reload", async ({ app, page }) => {
  await app.pressButton("Use in repair", "Preview", "Write to Health", "Allow");
  await app.waitForText("Remove the original");

  await page.reload();
  await app.openTab("Repair");
  await app.pressButton(/Written$/);

  await expect(app.getByText("Remove the original")).toBeVisible();
});
