export { StatusBoardPage as default } from '@server/components/statuses/StatusBoardPage';
