import {AxiosError, type AxiosAdapter} from 'axios';
import {InMemoryApi} from '../../dev/inMemoryApi/InMemoryApi';
import {adminProfile, studentProfile} from '../../dev/inMemoryApi/profiles';
import {configureApiClient, sendRequest} from '../../src/services/apiClient';

function configureClient(
  adapter: AxiosAdapter = new InMemoryApi().adapter,
  token = studentProfile.id,
) {
  const onTokenRejected = jest.fn();
  configureApiClient({
    baseUrl: 'http://127.0.0.1',
    adapter,
    getToken: () => token,
    onTokenRejected,
  });
  return {onTokenRejected};
}

it("sends the signed-in profile's token", async () => {
  configureClient();

  expect(await sendRequest('GET /me')).toEqual(studentProfile);
});

it('prefers the token passed with the request', async () => {
  configureClient();

  expect(await sendRequest('GET /me', {token: adminProfile.id})).toEqual(
    adminProfile,
  );
});

it('limits a request to 15 seconds', async () => {
  const adapter = jest.fn(new InMemoryApi().adapter);
  configureClient(adapter);

  await sendRequest('GET /me');

  expect(adapter).toHaveBeenCalledWith(
    expect.objectContaining({timeout: 15_000}),
  );
});

it('reports a rejected token', async () => {
  const {onTokenRejected} = configureClient(undefined, 'expired');

  await expect(sendRequest('GET /me')).rejects.toMatchObject({status: 401});

  expect(onTokenRejected).toHaveBeenCalledWith('expired', expect.any(Error));
});

it.each([
  ['offline', 'network_error'],
  ['timeout', 'timeout'],
] as const)(
  'rejects with a retryable error on the failure "%s"',
  async (failure, code) => {
    const api = new InMemoryApi();
    api.failure = failure;
    configureClient(api.adapter);

    await expect(sendRequest('GET /me')).rejects.toMatchObject({
      code,
      isRetryable: true,
    });
  },
);

it("treats a proxy's error page as a retryable error", async () => {
  configureClient(async config => {
    const response = {
      config,
      status: 502,
      statusText: '',
      headers: {},
      data: '<h1>Bad Gateway</h1>',
    };
    throw new AxiosError('status 502', undefined, config, undefined, response);
  });

  await expect(sendRequest('GET /me')).rejects.toMatchObject({
    code: 'internal_error',
    isRetryable: true,
  });
});
