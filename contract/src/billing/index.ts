export * from './agreements';
export * from './endpoints';
export * from './offers';
export * from './subscriptions';
