export * from './cases';
export * from './documents';
