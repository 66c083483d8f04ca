export { MembersScreen as default } from '@/screens/members/MembersScreen';
