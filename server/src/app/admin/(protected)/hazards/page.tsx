export { HazardsPage as default } from '@server/components/records/HazardsPage';
