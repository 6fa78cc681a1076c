export * from './CheckedField';
export * from './DriverFields';
export * from './GoodsFields';
export * from './ListField';
export { hasWords } from './matching';
export * from './PartyFields';
export * from './Reveal';
export * from './typed';
