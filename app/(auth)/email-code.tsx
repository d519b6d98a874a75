export { EmailCodeScreen as default } from '@/auth/email-code/email-code-screen';
