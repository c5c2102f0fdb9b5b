import {z} from 'zod';
import {createColleague, hasName} from '../colleagues.js';

const PAGE_SIZE = 50;
const BATCH_SIZE = 50;

const userListSchema = z.array(
  z.object({
    ID: z.string(),
    ACTIVE: z.boolean(),
    USER_TYPE: z.string(),
    NAME: z.string().nullish(),
    LAST_NAME: z.string().nullish(),
    SECOND_NAME: z.string().nullish(),
    WORK_POSITION: z.string().nullish(),
    UF_DEPARTMENT: z.array(z.coerce.string()).catch([]),
  }),
);
const departmentListSchema = z.array(z.object({ID: z.string(), NAME: z.string()}));
const USER_FIELDS = Object.keys(userListSchema.element.shape);

/** Reads the first page, which gives the total, and then the other pages in batches. */
async function listAllRecords(client, method, listSchema, fields = []) {
  const parameters = fields.length > 0 ? {select: fields} : {};
  const {result: records, total} = await client.callMethod(method, parameters, listSchema);

  const queries = [];
  for (let start = PAGE_SIZE; start < total; start += PAGE_SIZE) {
    queries.push([`start=${start}`, ...fields.map(field => `select[]=${field}`)].join('&'));
  }
  for (let index = 0; index < queries.length; index += BATCH_SIZE) {
    const batchQueries = queries.slice(index, index + BATCH_SIZE);
    records.push(...(await client.callBatch(method, batchQueries, listSchema)).flat());
  }
  return records;
}

// The portal silently ignores a filter that it does not support, so filters are applied here.
const isEmployee = user => user.USER_TYPE === 'employee';

export async function findActiveEmployee(client, userId) {
  const parameters = {filter: {ID: userId}, select: USER_FIELDS};
  const {result: users} = await client.callMethod('user.get', parameters, userListSchema);
  return users.find(user => user.ID === userId && user.ACTIVE && isEmployee(user));
}

export async function listEmployees(client) {
  const users = await listAllRecords(client, 'user.get', userListSchema, USER_FIELDS);
  const departments = await listAllRecords(client, 'department.get', departmentListSchema);
  const departmentNames = new Map(departments.map(({ID, NAME}) => [ID, NAME]));

  const toColleague = user =>
    createColleague({
      id: user.ID,
      firstName: user.NAME,
      lastName: user.LAST_NAME,
      middleName: user.SECOND_NAME,
      department: user.UF_DEPARTMENT.flatMap(id => departmentNames.get(id) ?? []).join(', '),
      position: user.WORK_POSITION,
      active: user.ACTIVE,
    });
  return users.filter(isEmployee).map(toColleague).filter(hasName);
}
