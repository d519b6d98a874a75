import type { components, ErrorCode, paths } from '@/api/schema';
import type { PickedFile } from '@/device/pickers';

import type { ApiState } from './state';

type Method = 'get' | 'post' | 'patch' | 'delete';

type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends { responses: unknown }
      ? { key: `${Uppercase<Name>} ${Path}`; operation: paths[Path][Name] }
      : never;
  }[Method];
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type UploadBody = { file: PickedFile } & Partial<
  Record<'fileIndex' | 'password' | 'pageNumbers', string>
>;

interface RouteRequest<Operation extends Route['operation']> {
  state: ApiState;
  params: NonNullable<Operation['parameters']['path']>;
  query: URLSearchParams;
  body: Operation extends { requestBody: JsonContent<infer Body> } ? Body : UploadBody;
}

type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : Uint8Array | void;

/** A method and path of openapi.yaml, such as `GET /reports/{id}`. */
export type RouteKey = Route['key'];

export type RouteHandlers = {
  [Entry in Route as Entry['key']]?: (
    request: RouteRequest<Entry['operation']>,
  ) => ResponseBody<Entry['operation']> | Promise<ResponseBody<Entry['operation']>>;
};

type ErrorDetails = Pick<components['schemas']['Error'], 'pageCount' | 'retryAfterSeconds'>;

/** Thrown by a handler to send an error response. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

export function requireRecord<Item>(record: Item | undefined): Item {
  if (record === undefined) throw new HttpError(404, 'not_found');
  return record;
}

export function findRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  return requireRecord(records.find((record) => record.id === id));
}

export function removeRecord(records: { id: string }[], id: string): void {
  records.splice(records.indexOf(findRecord(records, id)), 1);
}
