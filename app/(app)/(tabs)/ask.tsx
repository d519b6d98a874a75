export { AskScreen as default } from '@/assistant/ask-screen';
