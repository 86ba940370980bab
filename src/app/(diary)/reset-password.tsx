export { SignedInPasswordResetScreen as default } from '@/features/auth/PasswordResetScreen';
