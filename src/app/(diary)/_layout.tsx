export { DiaryLayout as default } from '@/features/navigation/DiaryLayout';

export const unstable_settings = { anchor: 'index' };
