export { SpeedChecksPage as default } from '@server/components/records/SpeedChecksPage';
