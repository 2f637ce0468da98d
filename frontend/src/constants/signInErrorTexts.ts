import type { ErrorTexts } from './errorTexts';

export const SIGN_IN_ERROR_TEXTS: ErrorTexts = {
  prompt_cancelled: 'Sign-in was cancelled.',
  prompt_failed:
    "Your phone couldn't sign you in. Check your account in its settings and try again.",
  identity_refused: "We couldn't confirm it's you. Please try again.",
  provider_unavailable: "Sign-in isn't available right now. Try again in a few minutes.",
};
