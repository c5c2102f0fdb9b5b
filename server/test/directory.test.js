import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getOutcome} from './support/apiClient.js';
import {startFixture, startPairedFixture} from './support/bitrix24Fixture.js';

test('serves the directory compressed', async t => {
  const {phone} = await startPairedFixture(t);

  assert.equal((await phone.listColleagues()).headers.get('Content-Encoding'), 'gzip');
});

test('finishes a download that exceeds the response timeout and serves it next time', async t => {
  const {standIn, pairPhone} = await startFixture(t);
  const portalDelay = Promise.withResolvers();
  standIn.interceptNextCall('department.get', ({executeCall}) =>
    portalDelay.promise.then(executeCall),
  );
  const phone = await pairPhone();

  assert.deepEqual((await phone.listColleagues()).body.error, {
    code: 'portal_unavailable',
    message: 'Портал ещё готовит список коллег. Повторите через минуту.',
  });
  portalDelay.resolve();
  assert.equal(getOutcome(await phone.listColleagues()), '200');
});
