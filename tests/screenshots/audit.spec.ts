import { expect, test } from '@playwright/test';

import { auditScreen } from './audit';

const CONTROL_SIZE = 'width: 44px; height: 44px';

const DEFECTIVE_PAGES = {
  'clipped: Save': `<div style="height: 8px; overflow: hidden"><div dir="auto">Save</div></div>`,
  'squeezed text: Duplicate': `<div dir="auto" style="width: 40px; word-wrap: break-word">Duplicate</div>`,
  'scroll area is only 50 high': `<div style="height: 50px; overflow: auto"><div style="height: 900px"></div></div>`,
  'no role: Save': `<div tabindex="0" style="${CONTROL_SIZE}">Save</div>`,
  'no accessible name': `<div role="button" style="${CONTROL_SIZE}"></div>`,
  'touch target is 43 x 44': `<div role="button" style="width: 43px; height: 44px">Save</div>`,
};

for (const [defect, html] of Object.entries(DEFECTIVE_PAGES)) {
  test(`the audit reports "${defect}"`, async ({ page }) => {
    await page.setContent(html);
    expect(await auditScreen(page)).toEqual([expect.stringContaining(defect)]);
  });
}
