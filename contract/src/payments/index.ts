export * from './balance';
export * from './disputes';
export * from './endpoints';
export * from './refunds';
export * from './transactions';
