import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import addFormats from 'ajv-formats';
import {Ajv2020} from 'ajv/dist/2020.js';
import {parse as parseYaml} from 'yaml';

const specification = parseYaml(
  readFileSync(new URL('../../../docs/openapi.yaml', import.meta.url), 'utf8'),
);
const ajv = addFormats(new Ajv2020({strict: false})).addSchema(specification, 'openapi');

export function assertMatchesSchema(pointer, value) {
  assert.ok(ajv.validate(`openapi${pointer}`, value), `${pointer}: ${ajv.errorsText()}`);
}

/** Asserts that docs/openapi.yaml and the header rules of docs/portal-api.md allow a response. */
export function assertDocumentedResponse(method, path, {status, headers, body}) {
  const methodKey = method.toLowerCase();
  const response = specification.paths[path][methodKey].responses[status];
  assert.ok(response, `${method} ${path} returned the undocumented status ${status}`);
  assert.equal(headers.get('Cache-Control'), 'no-store');
  assert.equal(headers.get('WWW-Authenticate'), null);
  if (status !== 204) {
    const pointer =
      response.$ref ?? `#/paths/${path.replaceAll('/', '~1')}/${methodKey}/responses/${status}`;
    assert.match(headers.get('Content-Type'), /^application\/json/);
    assertMatchesSchema(`${pointer}/content/application~1json/schema`, body);
  }
}
