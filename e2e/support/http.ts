import { SAMPLE_PASSWORD } from '@fsc/dev/sample/accounts';

/** Calls the API as an integrator would. Every call gives `{ status, headers, body }`. */
export function httpCaller(serverUrl: string, accessToken?: string) {
  async function call(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const reply = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: reply };
  }

  return {
    call,
    get: (path: string, headers?: object) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: object) => call('POST', path, body, headers),
    command: (name: string, input: unknown, key?: string) =>
      call('POST', `/api/commands/${name}`, input, key && { 'idempotency-key': key }),
    complaint: async (id: string) => (await call('GET', `/api/complaints/${id}`)).body,
  };
}

export async function signInOverHttp(
  serverUrl: string,
  username: string,
  password = SAMPLE_PASSWORD,
) {
  const { status, body } = await httpCaller(serverUrl).post('/api/auth/sign-in', {
    username,
    password,
  });
  if (status !== 200) throw new Error(`${username} could not sign in: ${body.detail}`);
  return { ...httpCaller(serverUrl, body.accessToken), ...body };
}
