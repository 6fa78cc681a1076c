export * from './SheetsButton';
