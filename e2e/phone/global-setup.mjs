export { default } from '../support/template.ts';
