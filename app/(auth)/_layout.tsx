export { ThemedStack as default } from '@/shell/themed-stack';

export const unstable_settings = { anchor: 'welcome' };
