export * from './account';
export * from './fields';
export * from './response';
export * from './settings';
export * from './template';
export { isRecord } from './parseItems';
