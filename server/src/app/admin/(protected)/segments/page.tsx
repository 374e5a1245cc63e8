export { SegmentsPage as default } from '@server/components/segments/SegmentsPage';
