export * from './refunds';
export * from './transactions';
