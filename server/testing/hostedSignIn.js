import { createHash, randomBytes, randomInt } from 'node:crypto';

import supertest from 'supertest';

import { insertMembers } from './insertRows.js';
import { waitUntil } from './waitUntil.js';
import { hashPassword } from '../src/auth/passwords.js';

const REDIRECT_URI = 'hk.banyan.mpf://auth';

const HTML_ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

const unescapeHtml = (html) => html.replace(/&#?\w+;/g, (entity) => HTML_ENTITIES[entity]);

/** Inserts a member with a unique ID, username, mobile and password, and resolves to those values. */
export async function insertRandomMember(pool, columnOverrides) {
  const digits = String(randomInt(50_000_000, 100_000_000));
  const id = `M${digits}`;
  const password = randomBytes(12).toString('hex');
  const columns = { username: `user.${digits}`, mobile: `+852${digits}`, email: `${digits}@example.com` };
  await insertMembers(pool, [id], {
    ...columns,
    password_hash: await hashPassword(password),
    ...columnOverrides,
  });
  return { id, password, ...columns };
}

/** Returns the code in the latest of the SMS `messages` to `mobile`. */
export function getLatestCode({ messages }, { mobile }) {
  return /\d{6}/.exec(messages.findLast((message) => message.to === mobile).text)[0];
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Loads a hosted page. `submit(fields)` posts its first form, hidden fields included, with the same headers. */
export async function loadPage(url, { headers, ...options } = {}) {
  const response = await fetch(url, { ...options, headers, redirect: 'manual' });
  const html = await response.text();
  return {
    html,
    status: response.status,
    headers: response.headers,
    heading: /<h1>(.*?)</.exec(html)?.[1],
    alert: /role="alert">(.*?)</.exec(html)?.[1],
    submit(fields) {
      const [formHtml, action] = /<form method="post" action="(.*?)".*?<\/form>/s.exec(html);
      const hiddenFields = [...formHtml.matchAll(/type="hidden" name="(.*?)" value="(.*?)"/g)].map(
        ([, name, value]) => [name, unescapeHtml(value)],
      );
      const body = new URLSearchParams({ ...Object.fromEntries(hiddenFields), ...fields });
      return loadPage(new URL(action, url), { method: 'POST', headers, body });
    },
  };
}

/** Returns the `url` that the app opens to sign in, and the PKCE `codeVerifier` that it keeps. */
export function createAuthorizationRequest(serverUrl, parameterOverrides) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: 'banyan-mpf',
    redirect_uri: REDIRECT_URI,
    state: 'test-state',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...parameterOverrides,
  });
  return { url: `${serverUrl}/auth/authorize?${query}`, codeVerifier };
}

/** Submits the first form. Resolves to the resulting page, with the `codeVerifier` of its request. */
export async function submitPassword(server, { username, password }, { parameters, headers } = {}) {
  const { url, codeVerifier } = createAuthorizationRequest(server.url, parameters);
  const passwordPage = await loadPage(url, { headers });
  return { ...(await passwordPage.submit({ username, password })), codeVerifier };
}

/** Completes both forms as `member` and resolves to the body for `POST /auth/session`. */
export async function obtainGrant(server, member) {
  const codePage = await submitPassword(server, member);
  const { headers } = await codePage.submit({ otpCode: getLatestCode(server.smsSender, member) });
  return {
    grantType: 'authorizationCode',
    code: new URL(headers.get('Location')).searchParams.get('code'),
    codeVerifier: codePage.codeVerifier,
    redirectUri: REDIRECT_URI,
  };
}

/** Requests a password link for `member` and resolves to the URL in the email. */
export async function obtainPasswordLink(server, member) {
  const { messages } = server.emailSender;
  const startIndex = messages.length;
  const requestPage = await loadPage(`${server.url}/auth/reset`);
  await requestPage.submit({ username: member.id });
  const { text } = await waitUntil(() =>
    messages
      .slice(startIndex)
      .find((email) => email.text.includes(member.id) && email.text.includes('token=')),
  );
  return /http\S+/.exec(text)[0];
}

/** Follows a new password link and requests its code. Resolves to the page with the new-password form. */
export async function openPasswordForm(server, member) {
  const linkPage = await loadPage(await obtainPasswordLink(server, member));
  return linkPage.submit();
}

/** Signs in as the app does. Resolves to a supertest client with the access token and a new device token. */
export async function signInDevice(server, member) {
  const device = supertest.agent(server.url).set('X-Device-Token', randomBytes(32).toString('hex'));
  const grant = await obtainGrant(server, member);
  const { body } = await device.post('/auth/session').send(grant).expect(200);
  return device.set('Authorization', `Bearer ${body.accessToken}`);
}
