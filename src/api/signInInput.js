/** Validates what a user types to sign in, on the phone and in the portal. */
import { zEmail } from '../domain/email';
import { zCodeVerification } from './generated/schemas';

export const CODE_LENGTH = 6;

/** Returns the message for an invalid `email`, or null. */
export function getEmailError(email) {
  return zEmail.safeParse(email).success
    ? null
    : 'Enter your email address, like name@company.com.';
}

/** Returns the message for an invalid `code`, or null. */
export function getCodeError(code) {
  return zCodeVerification.shape.code.safeParse(code).success
    ? null
    : `Enter the ${CODE_LENGTH} digits from the email.`;
}
