import * as contract from '@payments-admin/contract';

/** Every endpoint of the contract, as `['GET /path', endpoint]`. */
export const ENDPOINTS = Object.entries(contract)
  .flatMap(([name, group]) => (name.endsWith('Endpoints') ? Object.values(group) : []))
  .map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint]);

/** `name=value` for each filter that an operation of the OpenAPI description requires. */
export const neededQueryOf = ({ parameters = [] }) =>
  parameters
    .filter((parameter) => parameter.in === 'query' && parameter.required)
    .map(({ name, schema }) => `${name}=${schema.enum?.[0] ?? 'GB'}`);
