export { TagComparisonScreen as default } from '../tag-comparison/TagComparisonScreen';
