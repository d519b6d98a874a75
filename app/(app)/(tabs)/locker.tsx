export { LockerScreen as default } from '@/locker/locker-screen';
