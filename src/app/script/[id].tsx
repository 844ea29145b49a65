export { ScriptLinkScreen as default } from '@/components/editor/script-link-screen';
