export { InboxPage as default } from '@server/components/inbox/InboxPage';
