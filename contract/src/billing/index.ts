export * from './agreements';
export * from './offers';
export * from './subscriptions';
