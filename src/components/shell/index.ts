export * from './DetailPane';
export * from './ListDetailLayout';
export * from './QueryScreen';
export * from './Screen';
export { HeaderButton } from './ScreenHeader';
export * from './ScreenScroll';
export * from './StatusBanners';
