import {receiveCode} from './mailbox';
import {stack} from './settings';

/** Calls the real server. A response other than 2xx throws an error with its status and body. */
export class ApiClient {
  constructor(readonly token?: string) {}

  /** Signs in with a mailed code. */
  static async signIn(email: string): Promise<ApiClient> {
    const api = new ApiClient();
    const code = await receiveCode(email, () =>
      api.send('POST', '/auth/code', {email}),
    );
    const {token} = await api.send<{token: string}>('POST', '/auth/verify', {
      email,
      code,
    });
    return new ApiClient(token);
  }

  async send<Result>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    body?: object,
  ): Promise<Result> {
    const response = await fetch(`http://127.0.0.1:${stack.apiPort}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && {Authorization: `Bearer ${this.token}`}),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
