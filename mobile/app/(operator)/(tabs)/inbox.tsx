export { InboxScreen as default } from '@/components/chat/InboxScreen';
