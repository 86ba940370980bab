import { z } from 'zod';

export const PASSWORD_RULE = 'Use 8 to 128 characters';

export const emailFieldSchema = z
  .string()
  .trim()
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: 'Enter an email address, such as name@example.com',
    }),
  );

export const currentPasswordFieldSchema = z.string().min(1, 'Enter your password');

// The server counts code points, not UTF-16 units.
export const newPasswordFieldSchema = z.string().regex(/^[^]{8,128}$/u, PASSWORD_RULE);

export const signInFormSchema = z.object({
  email: emailFieldSchema,
  password: currentPasswordFieldSchema,
});
export const signUpFormSchema = z.object({
  email: emailFieldSchema,
  password: newPasswordFieldSchema,
});
