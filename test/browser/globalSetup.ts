export { buildPreview as default } from '../../scripts/preview/preview';
