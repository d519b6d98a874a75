export { NewShareScreen as default } from '@/shares/new-share-screen';
