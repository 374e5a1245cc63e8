export { NoticesPage as default } from '@server/components/records/NoticesPage';
