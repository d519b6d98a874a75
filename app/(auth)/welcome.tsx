export { WelcomeScreen as default } from '@/auth/welcome/welcome-screen';
