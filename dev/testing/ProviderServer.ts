import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';

import type { IdentityProviderName } from '@duebell/core';
import Fastify, { type FastifyReply } from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';

import { createAppleProvider } from '../../backend/src/auth/providers/apple';
import { createGoogleProvider } from '../../backend/src/auth/providers/google';

const APPLE_ISSUER = 'https://appleid.apple.com';
const APPLE_CLIENT_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APPLE_CLIENT = {
  bundleId: 'app.duebell',
  teamId: 'TEAM123456',
  keyId: 'KEY1234567',
  privateKey: APPLE_CLIENT_KEYS.privateKey,
};
const MAX_APPLE_SECRET_LIFETIME_SECONDS = 15_777_000;
const GOOGLE_CLIENT = { clientId: 'web-client-id', clientSecret: 'web-client-secret' };

type Form = Record<string, string | undefined>;

function generateSigningKey() {
  return { kid: randomUUID(), ...generateKeyPairSync('rsa', { modulusLength: 2048 }) };
}

const INITIAL_SIGNING_KEY = generateSigningKey();

async function isAppleClient({ client_id, client_secret = '' }: Form) {
  const secret = await jwtVerify(client_secret, APPLE_CLIENT_KEYS.publicKey, {
    algorithms: ['ES256'],
    issuer: APPLE_CLIENT.teamId,
    subject: APPLE_CLIENT.bundleId,
    audience: APPLE_ISSUER,
    requiredClaims: ['iat', 'exp'],
  }).catch(() => null);
  return (
    client_id === APPLE_CLIENT.bundleId &&
    secret?.protectedHeader.kid === APPLE_CLIENT.keyId &&
    secret.payload.exp - secret.payload.iat <= MAX_APPLE_SECRET_LIFETIME_SECONDS
  );
}

function isGoogleClient({ client_id, client_secret }: Form) {
  return client_id === GOOGLE_CLIENT.clientId && client_secret === GOOGLE_CLIENT.clientSecret;
}

/** A local HTTP server with the key set, token and revocation endpoints of Apple or Google. */
export class ProviderServer {
  /** A subject has a sign-in link while it has an entry. */
  readonly refreshTokensBySubject = new Map<string, string[]>();
  /** Requests to these paths get a 503. */
  readonly failingPaths = new Set<'/keys' | '/token' | '/revoke'>();
  private readonly name: IdentityProviderName;
  private readonly subjectByCode = new Map<string, string>();
  private readonly app = Fastify({ forceCloseConnections: true });
  private signingKey = INITIAL_SIGNING_KEY;

  constructor(name: IdentityProviderName) {
    this.name = name;
    this.app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (_request, body) => Object.fromEntries(new URLSearchParams(body)),
    );
    this.app.addHook('onRequest', async (request, reply) => {
      if (this.failingPaths.has(request.url)) {
        await reply.code(503).send('Service Unavailable');
      }
    });
    this.app.get('/keys', () => {
      const { kid, publicKey } = this.signingKey;
      return { keys: [{ ...publicKey.export({ format: 'jwk' }), kid, alg: 'RS256', use: 'sig' }] };
    });
    this.app.post('/token', (request, reply) => this.exchangeCode(request.body, reply));
    this.app.post('/revoke', (request, reply) => this.revokeToken(request.body, reply));
  }

  /** Returns the production provider with this server's endpoints. */
  async startServer() {
    const url = await this.app.listen({ host: '127.0.0.1', port: 0 });
    const endpoints = {
      keySetUrl: `${url}/keys`,
      tokenUrl: `${url}/token`,
      revocationUrl: `${url}/revoke`,
    };
    return this.name === 'apple'
      ? createAppleProvider(APPLE_CLIENT, endpoints)
      : createGoogleProvider(GOOGLE_CLIENT, endpoints);
  }

  stopServer() {
    return this.app.close();
  }

  rotateKey() {
    this.signingKey = generateSigningKey();
  }

  /** Returns what the sign-in library gives the app. `claims` override those of the token. */
  async issueCredential(subject: string = randomUUID(), claims: JWTPayload = {}) {
    const authorizationCode = randomUUID();
    this.subjectByCode.set(authorizationCode, subject);
    const nonce = this.name === 'apple' ? randomUUID() : undefined;
    const nonceHash = nonce && createHash('sha256').update(nonce).digest('hex');
    const identityToken = await this.signIdentityToken(subject, { nonce: nonceHash, ...claims });
    return { provider: this.name, identityToken, authorizationCode, nonce };
  }

  private signIdentityToken(subject: string, claims: JWTPayload = {}) {
    const issuedAt = Math.floor(Date.now() / 1000);
    const isApple = this.name === 'apple';
    return new SignJWT({
      iss: isApple ? APPLE_ISSUER : 'https://accounts.google.com',
      aud: isApple ? APPLE_CLIENT.bundleId : GOOGLE_CLIENT.clientId,
      sub: subject,
      email: `${subject}@example.com`,
      iat: issuedAt,
      exp: issuedAt + 600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: this.signingKey.kid })
      .sign(this.signingKey.privateKey);
  }

  private async exchangeCode(form: Form, reply: FastifyReply) {
    if (!(this.name === 'apple' ? await isAppleClient(form) : isGoogleClient(form))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
    const subject = this.subjectByCode.get(form.code);
    if (subject === undefined || form.grant_type !== 'authorization_code') {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    this.subjectByCode.delete(form.code);
    const tokens = { access_token: randomUUID(), id_token: await this.signIdentityToken(subject) };
    const earlierTokens = this.refreshTokensBySubject.get(subject) ?? [];
    if (this.name === 'google' && earlierTokens.length > 0) {
      return tokens;
    }
    const refreshToken = randomUUID();
    this.refreshTokensBySubject.set(subject, [...earlierTokens, refreshToken]);
    return { ...tokens, refresh_token: refreshToken };
  }

  private async revokeToken(form: Form, reply: FastifyReply) {
    if (this.name === 'apple' && !(await isAppleClient(form))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
    const [subject] =
      [...this.refreshTokensBySubject].find(([, tokens]) => tokens.includes(form.token)) ?? [];
    if (this.name === 'google' && subject === undefined) {
      return reply.code(400).send({ error: 'invalid_token' });
    }
    this.refreshTokensBySubject.delete(subject);
    return reply.code(200).send();
  }
}
