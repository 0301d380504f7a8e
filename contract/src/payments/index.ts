export * from './balance';
export * from './disputes';
export * from './refunds';
export * from './transactions';
