import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Reason, ServiceError} from '../ServiceError.js';
import {createDirectoryService} from './directoryService.js';

/** The directory has one entry, whose id is the number of the download. */
function createDirectoryReader() {
  let downloadCount = 0;
  const service = createDirectoryService({
    credentials: {runWithCredential: (account, callConnector) => callConnector(account)},
    connector: {
      async listColleagues({failureReason}) {
        if (failureReason) {
          throw new ServiceError(failureReason, 'listColleagues failed');
        }
        return [{id: ++downloadCount}];
      },
    },
  });
  return async (account = {}) =>
    JSON.parse(await service.getDirectoryJson(account)).colleagues[0].id;
}

test('caches the directory for five minutes', async t => {
  t.mock.timers.enable({apis: ['Date']});
  const getDownloadNumber = createDirectoryReader();
  await getDownloadNumber();

  t.mock.timers.tick(299_999);
  assert.equal(await getDownloadNumber(), 1);
  t.mock.timers.tick(1);
  assert.equal(await getDownloadNumber(), 2);
});

test('shares one download among concurrent requests', async () => {
  const getDownloadNumber = createDirectoryReader();

  assert.deepEqual(await Promise.all([getDownloadNumber(), getDownloadNumber()]), [1, 1]);
});

test('does not cache a failure', async () => {
  const getDownloadNumber = createDirectoryReader();

  await assert.rejects(getDownloadNumber({failureReason: Reason.PORTAL_UNAVAILABLE}));
  assert.equal(await getDownloadNumber(), 1);
});

test("does not pass one user's rejected credential to a concurrent request", async () => {
  const getDownloadNumber = createDirectoryReader();

  const results = await Promise.allSettled([
    getDownloadNumber({failureReason: Reason.CREDENTIAL_REJECTED}),
    getDownloadNumber(),
  ]);

  assert.deepEqual(
    results.map(result => result.status),
    ['rejected', 'fulfilled'],
  );
});
