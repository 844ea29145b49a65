export { TermsScreen as default } from '@/components/settings/terms-screen';
