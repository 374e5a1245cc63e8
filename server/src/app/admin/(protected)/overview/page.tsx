export { OverviewPage as default } from '@server/components/overview/OverviewPage';
