import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { startPreviewSession } from '../../scripts/previewSession.mjs';

let session;
before(async () => {
  session = await startPreviewSession();
});
after(() => session.close());

/**
 * Resolves to a page that closes when the test of `context` ends. A console
 * error or a non-loopback request fails that test.
 */
export async function openApp(context, query) {
  const { page, errors } = await session.openApp(query);
  context.after(async () => {
    await page.close();
    assert.deepEqual(errors, []);
  });
  return page;
}
