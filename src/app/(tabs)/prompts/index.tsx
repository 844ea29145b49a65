export { PromptsScreen as default } from '@/components/prompts/prompts-screen';
