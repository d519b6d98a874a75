import { createHash, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import createClient from 'openapi-fetch';

import type { paths, ReportCreation } from '@/api/schema';

import { buildReportPdf, type ReportContent } from './report-pdf';
import { apiUrl } from './settings';

const DEMO_EMAIL = 'demo@terang.example';

interface ReportSeed extends ReportContent, Partial<Omit<ReportCreation, 'fileCount'>> {
  /** The content to upload instead of a PDF built from `date` and `pages`. */
  buffer?: Buffer;
}

async function fetchOrThrow(request: Request) {
  const response = await fetch(request);
  if (response.ok) return response;
  throw new Error(`${request.method} ${request.url}: ${response.status} ${await response.text()}`);
}

async function callDevRoute(method: string, path: string, body?: object) {
  const request = new Request(`${apiUrl}/dev${path}`, { method, body: JSON.stringify(body) });
  return (await fetchOrThrow(request)).json();
}

function createApiClient(token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl: apiUrl, headers, fetch: fetchOrThrow });
}

export function generateEmail() {
  return `member.${randomUUID().slice(0, 6)}@example.com`;
}

export async function readEmailCode(email: string): Promise<string> {
  return (await callDevRoute('GET', `/outbox?email=${encodeURIComponent(email)}`)).code;
}

/** The `app` fixture sets the clock back after each test. */
export async function setServerClock(now: Date) {
  await callDevRoute('PUT', '/clock', { now });
}

/** Signs in through the API. `api` is a typed client for that session that throws on failure. */
export async function signInMember(email = generateEmail()) {
  const nonce = randomUUID();
  const { idToken } = await callDevRoute('POST', '/identity-token', {
    provider: 'apple',
    subject: email,
    email,
    nonce: createHash('sha256').update(nonce).digest('hex'),
  });
  const session = (await createApiClient().POST('/auth/apple', { body: { idToken, nonce } })).data!;
  return { email, session, api: createApiClient(session.token) };
}

export type Member = Awaited<ReturnType<typeof signInMember>>;

/** Creates an empty account that has finished Onboarding. */
export async function createMember(): Promise<Member> {
  const member = await signInMember();
  await member.api.PATCH('/account', { body: { acceptedDisclaimerVersion: 1 } });
  return member;
}

/** Every test shares this member, so a test that changes data creates its own. */
export function signInDemoMember(): Promise<Member> {
  return signInMember(DEMO_EMAIL);
}

/** Uploads a report through the real pipeline and returns it once processing has ended. */
export async function seedReport(
  { api }: Member,
  { date, pages, buffer, ...fields }: ReportSeed = {},
) {
  const draft = await api.POST('/reports', { body: { type: 'blood', ...fields, fileCount: 1 } });
  const params = { path: { id: draft.data!.id } };
  const content = buffer ?? (await buildReportPdf({ date, pages })).buffer;
  await api.POST('/reports/{id}/files', {
    params,
    body: { file: 'report.pdf', fileIndex: 0 },
    bodySerializer({ file, fileIndex }) {
      const form = new FormData();
      form.append('fileIndex', String(fileIndex));
      form.append('file', new Blob([new Uint8Array(content)]), file);
      return form;
    },
  });

  const getReport = async () => (await api.GET('/reports/{id}', { params })).data!;
  await expect.poll(async () => (await getReport()).status).not.toBe('processing');
  return getReport();
}
