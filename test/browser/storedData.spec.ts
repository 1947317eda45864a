import { test } from './support/fixtures';

/** Overwrites the first stored value whose key starts with `keyPrefix`. */
function overwriteStoredValue(page, keyPrefix, text) {
  return page.evaluate(
    async ([prefix, value]) => {
      const getResult = request =>
        new Promise(
          resolve => (request.onsuccess = () => resolve(request.result)),
        );
      const database = await getResult(indexedDB.open('leeway-records'));
      const [storeName] = database.objectStoreNames;
      const store = database
        .transaction(storeName, 'readwrite')
        .objectStore(storeName);
      const keys = await getResult(store.getAllKeys());
      await getResult(
        store.put(
          value,
          keys.find(key => key.startsWith(prefix)),
        ),
      );
      await new Promise(resolve => (store.transaction.oncomplete = resolve));
    },
    [keyPrefix, text],
  );
}

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.loadSampleTrips();
  await app.openTab('Settings');
  await app.expectText('Synced just now');
});

test('a damaged page is reported, and the advice stays', async ({
  app,
  page,
}) => {
  await overwriteStoredValue(page, 'page/', '[{"id":');
  await page.reload();
  await app.openDestination('Office');
  await app.openTab('Today');

  await app.expectText('Some saved records were damaged');
  await app.expectText('From your 10 trips');
});

test('data of a newer format asks for an update', async ({ app, page }) => {
  await overwriteStoredValue(page, 'format', '{"version":2}');
  await page.reload();

  await app.expectText('Update Leeway to continue');
});
