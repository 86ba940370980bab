import { z } from 'zod';

export const PASSWORD_RULE = 'Use 8 to 128 characters';

const emailFieldSchema = z
  .string()
  .trim()
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: 'Enter an email address, such as name@example.com',
    }),
  );

const currentPasswordFieldSchema = z.string().min(1, 'Enter your password');

// The server counts code points, not UTF-16 units.
const newPasswordFieldSchema = z.string().regex(/^[^]{8,128}$/u, PASSWORD_RULE);

export const signInFormSchema = z.object({
  email: emailFieldSchema,
  password: currentPasswordFieldSchema,
});
export const signUpFormSchema = z.object({
  email: emailFieldSchema,
  password: newPasswordFieldSchema,
});
export const passwordChangeFormSchema = z.object({
  currentPassword: currentPasswordFieldSchema,
  newPassword: newPasswordFieldSchema,
});
export const resetRequestFormSchema = z.object({ email: emailFieldSchema });
export const resetConfirmationFormSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6 digits from the email'),
  newPassword: newPasswordFieldSchema,
});
