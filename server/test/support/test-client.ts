import type { Endpoint } from '@paband/core/api/endpoint';
import { problemShape } from '@paband/core/api/shapes';
import { expect } from 'vitest';
import { ApiClient, type ApiInput } from '../../../dev/api-client';
import { readAccessToken, signAccessToken } from '../../src/auth/access-tokens';
import type { Services } from '../../src/services';

/** Holds every answer to its published shape, and stays signed in when a test moves the clock. */
export class TestClient extends ApiClient {
  constructor(
    private readonly services: Services,
    url: string,
    accessToken?: string,
  ) {
    super(url, accessToken);
  }

  override as(accessToken: string) {
    return new TestClient(this.services, this.url, accessToken);
  }

  override async send(endpoint: Endpoint, input: ApiInput = {}) {
    const { keys, now } = this.services;
    const session = this.accessToken && readAccessToken(keys, this.accessToken, 0);
    const renewed = session && { authorization: `Bearer ${signAccessToken(keys, session, now())}` };
    const reply = await super.send(endpoint, {
      ...input,
      headers: { ...renewed, ...input.headers },
    });

    if (reply.status >= 400) problemShape.validateSync(reply.body, { strict: true });
    else if (endpoint.response) {
      expect(reply.body).toEqual(
        endpoint.response.validateSync(reply.body, { stripUnknown: true }),
      );
    }
    return reply;
  }
}
