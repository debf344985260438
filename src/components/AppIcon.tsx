export { default, type AppIconName } from './AppIconGlyph';
