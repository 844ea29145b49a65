export { TabStack as default } from '@/components/layout/tab-stack';

export const unstable_settings = { anchor: 'index' };
