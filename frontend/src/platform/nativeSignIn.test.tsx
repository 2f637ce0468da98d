/** Runs each adapter with its library's JavaScript. Only the platform's own native module exists. */
import { NativeModules, Platform } from 'react-native';

const showPrompt = jest.fn();

const APPLE_FIXTURE = {
  nativeModules: {
    RNAppleAuthModule: {
      isSupported: true,
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      performRequest: showPrompt,
    },
  },
  cancellationCode: '1001',
  nativeResponse: {
    identityToken: 'token',
    authorizationCode: 'code',
    nonce: 'nonce',
    fullName: { givenName: 'Sam', familyName: 'Lee' },
  },
  expectedFields: { provider: 'apple', nonce: 'nonce' },
};

const GOOGLE_FIXTURE = {
  nativeModules: {
    RNCConfigModule: { getConfig: () => ({ config: { GOOGLE_WEB_CLIENT_ID: 'web-client-id' } }) },
    RNGoogleSignin: {
      getConstants: () => ({ SIGN_IN_CANCELLED: '12501' }),
      configure: jest.fn(),
      playServicesAvailable: jest.fn(),
      signOut: jest.fn(),
      signIn: showPrompt,
    },
  },
  cancellationCode: '12501',
  nativeResponse: {
    idToken: 'token',
    serverAuthCode: 'code',
    user: { givenName: 'Sam', name: 'Sam Lee' },
  },
  expectedFields: { provider: 'google' },
};

const fixture = Platform.OS === 'ios' ? APPLE_FIXTURE : GOOGLE_FIXTURE;
Object.assign(NativeModules, fixture.nativeModules);
const { signInAdapter } = jest.requireActual('./nativeSignIn');

describe('requestCredential', () => {
  it("returns the provider's credential", async () => {
    showPrompt.mockResolvedValue(fixture.nativeResponse);

    expect(await signInAdapter.requestCredential()).toEqual({
      ...fixture.expectedFields,
      identityToken: 'token',
      authorizationCode: 'code',
      displayName: 'Sam',
    });
  });

  it('returns null when the user cancels', async () => {
    showPrompt.mockRejectedValue({ code: fixture.cancellationCode });

    expect(await signInAdapter.requestCredential()).toBeNull();
  });

  it('rejects for any other native error', async () => {
    showPrompt.mockRejectedValue({ code: '1000' });

    await expect(signInAdapter.requestCredential()).rejects.toEqual({ code: '1000' });
  });
});
