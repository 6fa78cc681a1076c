export * from './AmountField';
export * from './leave-guard';
export * from './TextField';
export * from './use-form';
