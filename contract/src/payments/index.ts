export * from './balance';
export * from './cards';
export * from './declines';
export * from './disputes';
export * from './endpoints';
export * from './filters';
export * from './refunds';
export * from './transactions';
