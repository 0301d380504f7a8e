export * from './earnings';
export * from './endpoints';
export * from './geo';
export * from './insights';
export * from './metrics';
