export { ReauthenticateScreen as default } from '@/features/auth/ReauthenticateScreen';
