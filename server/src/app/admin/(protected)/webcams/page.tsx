export { WebcamsPage as default } from '@server/components/webcams/WebcamsPage';
