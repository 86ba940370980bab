export { SignedOutPasswordResetScreen as default } from '@/features/auth/PasswordResetScreen';
