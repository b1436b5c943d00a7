import {expect} from '@playwright/test';
import axios, {type AxiosInstance} from 'axios';

import type {components} from '@/shared/api/generated/schema';

import type {DevSession, MailMessage} from '../../dev/preview/devApiTypes';

export interface OrganizationOptions {
  name?: string;
  primaryColor?: string;
  /** Without it, unlocks are unlimited. */
  monthlyQuota?: number;
  hasLogo?: boolean;
  /** False omits the demo stop list, contributions and extra members. */
  hasActivity?: boolean;
}

export interface TestUser extends DevSession {
  /** Calls the API as this user, in the user's organization. */
  api: AxiosInstance;
}

type Role = 'courier' | 'contributor' | 'admin';
type Organization = components['schemas']['Organization'];

export interface TestOrganization extends Organization, Record<Role, TestUser> {
  /** Ids of the buildings that have directions, by street and house number. */
  buildingIds: Record<string, string>;
}

function createClient(headers: Record<string, string> = {}): AxiosInstance {
  const client = axios.create({
    baseURL: `${process.env.E2E_PREVIEW_URL}/api`,
    headers,
    proxy: false,
  });
  client.interceptors.response.use(undefined, error => {
    error.message += `: ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return client;
}

/** Creates an organization with its own users and a copy of the demo data. */
export async function createOrganization(
  options: OrganizationOptions = {},
): Promise<TestOrganization> {
  const {data} = await createClient().post<{
    organization: Organization;
    users: Record<Role, DevSession>;
    buildings: Record<string, string>;
  }>('/dev/organizations', options);
  const createUser = (session: DevSession) => ({
    ...session,
    api: createClient({
      Authorization: `Bearer ${session.token}`,
      'X-Organization-Id': data.organization.id,
    }),
  });
  return {
    ...data.organization,
    buildingIds: data.buildings,
    courier: createUser(data.users.courier),
    contributor: createUser(data.users.contributor),
    admin: createUser(data.users.admin),
  };
}

export function createUniqueEmail(): string {
  return `user-${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** Signs `email` in without a code, and creates the user if necessary. */
export async function createSession(email: string): Promise<DevSession> {
  const {data} = await createClient().post<DevSession>('/dev/sessions', {
    email,
  });
  return data;
}

/** Lists the mail sent to `email`, newest first. */
export async function listMail(email: string): Promise<MailMessage[]> {
  const {data} = await createClient().get('/dev/mail', {params: {to: email}});
  return data.messages;
}

/** Waits for a mail to `email` whose subject matches, and returns the newest. */
export async function waitForMail(
  email: string,
  subject: RegExp,
): Promise<MailMessage> {
  const findMessage = async () =>
    (await listMail(email)).find(message => subject.test(message.subject));
  await expect
    .poll(findMessage, `mail to ${email} matching ${subject}`)
    .toBeDefined();
  return (await findMessage())!;
}

export async function waitForSignInCode(email: string): Promise<string> {
  const codePattern = /\d{6}/;
  const {subject} = await waitForMail(email, codePattern);
  return subject.match(codePattern)![0];
}
