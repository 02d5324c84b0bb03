import { z } from 'zod';

export const EMAIL_MESSAGE = 'Enter an email address, like name@company.com.';

// The generated schemas' pattern refuses addresses that the server accepts, such as josé@example.com.
export const zEmail = z.email({
  pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  error: EMAIL_MESSAGE,
});
