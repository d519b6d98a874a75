export { ConnectionsScreen as default } from '@/wearables/connections/connections-screen';
